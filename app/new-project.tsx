export { ProjectFormScreen as default } from '@/components/project-form/ProjectFormScreen';
