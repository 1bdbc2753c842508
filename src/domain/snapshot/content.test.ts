import { buildLog, buildProject } from '../../../test/support/builders';
import { calculateProgress } from '../progress';
import { buildCardContent, buildImageFileName } from './content';
import { createDefaultStyle } from './style';

const LOGS = [buildLog('2027-01-04', 1_200), buildLog('2027-01-05', 800)];

function buildContent({ logs = LOGS, today = '2027-01-05', ...styleOverrides } = {}) {
  const project = buildProject();
  const progress = calculateProgress({ project, logs, catchUpPlans: [], today });
  const style = { ...createDefaultStyle(project.id), ...styleOverrides };
  return buildCardContent({ project, progress, style, today, chart: null });
}

test('an active project shows its title, progress and three stats', () => {
  expect(buildContent()).toMatchObject({
    title: 'The Salt Orchard',
    headline: '4%',
    subheadline: '2,000 / 50,000 words',
    writtenFraction: 0.04,
    stats: [
      { value: '49', label: 'Days left' },
      { value: '2', label: 'Day streak' },
      { value: '1,200', label: 'Best day' },
    ],
  });
});

test('the word count is the headline when the percentage is hidden', () => {
  expect(buildContent({ showFields: ['words'] })).toMatchObject({
    headline: '2,000',
    subheadline: 'of 50,000 words',
  });
});

test('a style without fields has no text', () => {
  expect(buildContent({ showFields: [] })).toMatchObject({
    title: null,
    headline: null,
    subheadline: null,
    stats: [],
  });
});

test('a project without logs shows 0% and no best day', () => {
  const { headline, stats } = buildContent({ logs: [] });
  expect([headline, stats[2].value]).toEqual(['0%', '—']);
});

test('the last day is singular', () => {
  expect(buildContent({ today: '2027-02-22' }).stats[0]).toEqual({ value: '1', label: 'Day left' });
});

test('a project past its target shows more than 100% and "Target reached"', () => {
  const { headline, stats } = buildContent({ logs: [buildLog('2027-01-04', 55_000)] });
  expect([headline, stats[0].label]).toEqual(['110%', 'Target reached']);
});

test('a project past its deadline shows the deadline and the longest streak', () => {
  expect(buildContent({ today: '2027-03-01' }).stats.slice(0, 2)).toEqual([
    { value: '22 Feb', label: 'Deadline' },
    { value: '2 days', label: 'Longest streak' },
  ]);
});

test('the file name contains the title only if the card shows it', () => {
  expect(buildImageFileName(buildContent(), '2027-01-05')).toBe('The Salt Orchard 2027-01-05.png');
  expect(buildImageFileName(buildContent({ showFields: [] }), '2027-01-05')).toBe(
    'Writing progress 2027-01-05.png',
  );
});
