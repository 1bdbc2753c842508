export { ImportHistoryScreen as default } from '@/components/spreadsheet/ImportHistoryScreen';
