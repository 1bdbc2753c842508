import { classifyHeading } from './headings';

it.each(
  Object.entries({
    date: ['Date', 'DAY', 'Date/Time', 'Session date', 'Date written'],
    delta: ['Words today', 'Daily total', 'Day total', 'words_added', 'New words', 'Words per day'],
    total: [
      'Total',
      'Running total',
      'Words to date',
      'Cumulative',
      'totalWords',
      'New total',
      'Total as of today',
    ],
    count: ['Words', 'Word count', 'Words written', 'Count'],
    note: ['Notes', 'Comment'],
    unknown: [
      'Daily goal',
      'Words left',
      'Words per hour',
      'Note Words',
      'Total %',
      'Session',
      'Total time',
      '',
    ],
  }).flatMap(([kind, headings]) => headings.map((heading) => [heading, kind])),
)('classifies "%s" as %s', (heading, kind) => {
  expect(classifyHeading(heading)).toBe(kind);
});
