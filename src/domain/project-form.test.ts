import { buildLog, buildProject } from '../../test/support/builders';
import { createFormValues, validateProjectForm } from './project-form';

const TODAY = '2027-01-04';
const VALID_VALUES = {
  ...createFormValues(null, TODAY),
  title: 'The Salt Orchard',
  targetWordsText: '50,000',
  spanEnd: { kind: 'length', lengthText: '50' },
};

function validateNewProject(values) {
  return validateProjectForm({ ...VALID_VALUES, ...values }, null, TODAY);
}

function validateEdit(values, { logs = [], today = TODAY, project = buildProject() }) {
  return validateProjectForm(
    { ...createFormValues(project, today), ...values },
    { project, logs, catchUpPlans: [] },
    today,
  );
}

test('the length counts the start date and the deadline', () => {
  expect(validateNewProject({}).fields).toMatchObject({
    targetWords: 50_000,
    startingWords: 0,
    deadline: '2027-02-22',
  });
});

test('a title of 80 emoji is accepted', () => {
  expect(validateNewProject({ title: '📖'.repeat(80) }).errors).toEqual({});
});

test.each([
  ['a blank title', { title: '  ' }, 'title'],
  ['a title of 81 characters', { title: 'a'.repeat(81) }, 'title'],
  ['a target of 0', { targetWordsText: '0' }, 'targetWords'],
  ['a target above 10,000,000', { targetWordsText: '10000001' }, 'targetWords'],
  ['a fractional target', { targetWordsText: '1.5' }, 'targetWords'],
  ['a target equal to the starting words', { startingWordsText: '50000' }, 'targetWords'],
  ['negative starting words', { startingWordsText: '-1' }, 'startingWords'],
  ['no weekdays', { writingWeekdays: [] }, 'writingWeekdays'],
  [
    'no writing day in the span',
    { writingWeekdays: [7], spanEnd: { kind: 'length', lengthText: '3' } },
    'writingWeekdays',
  ],
  ['a length above 30 years', { spanEnd: { kind: 'length', lengthText: '11000' } }, 'length'],
  ['a deadline beyond 30 years', { spanEnd: { kind: 'deadline', deadline: '2057-01-04' } }, 'deadline'],
  [
    'a deadline of today',
    { startDate: '2027-01-01', spanEnd: { kind: 'deadline', deadline: TODAY } },
    'deadline',
  ],
])('rejects %s', (_description, values, expectedField) => {
  expect(Object.keys(validateNewProject(values).errors)).toEqual([expectedField]);
});

test('an overdue project can be renamed', () => {
  expect(validateEdit({ title: 'Renamed' }, { today: '2027-06-01' }).errors).toEqual({});
});

test('a start date after the first log is rejected with the date of that log', () => {
  const { errors } = validateEdit({ startDate: '2027-01-10' }, { logs: [buildLog('2027-01-06', 1)] });

  expect(errors).toEqual({ startDate: "The start can't be after your first log, on 6 January." });
});

test('lowering the starting words is rejected if cuts would take the total below 0', () => {
  const { errors } = validateEdit(
    { startingWordsText: '100' },
    { project: buildProject({ startingWords: 1_000 }), logs: [buildLog(TODAY, -500)] },
  );

  expect(errors).toEqual({ startingWords: "The total would be −400, and it can't go below 0." });
});
