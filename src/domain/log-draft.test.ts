import { buildLog, buildProject } from '../../test/support/builders';
import { createLogDraft, resolveLogDraft } from './log-draft';

const TODAY = '2027-01-08';

function resolveDraft(draft, logs = [], projectOverrides = {}) {
  const data = { project: buildProject(projectOverrides), logs, catchUpPlans: [] };
  return resolveLogDraft({ ...createLogDraft(null, 'delta', null), ...draft }, data, TODAY);
}

test.each(['1200', '1,200', '1 200', '1.200'])('reads "%s" as a delta of 1,200 dated today', (amountText) => {
  expect(resolveDraft({ amountText })).toMatchObject({ status: 'valid', delta: 1_200, date: TODAY });
});

test.each(['', '1.5', 'abc'])('rejects the amount "%s"', (amountText) => {
  expect(resolveDraft({ amountText })).toMatchObject({ status: 'invalid', field: 'amount' });
});

test('a new total includes the starting words', () => {
  expect(resolveDraft({ mode: 'total', amountText: '20333' }, [], { startingWords: 20_000 })).toMatchObject({
    delta: 333,
  });
});

test('a lower new total is a cut', () => {
  expect(resolveDraft({ mode: 'total', amountText: '3500' }, [buildLog('2027-01-04', 5_000)])).toMatchObject({
    delta: -1_500,
  });
});

test('a new total ignores the sign toggle', () => {
  expect(resolveDraft({ mode: 'total', amountText: '500', isCut: true })).toMatchObject({ delta: 500 });
});

test('a new total on an earlier date adds the later logs on top', () => {
  const logs = [buildLog('2027-01-04', 1_000), buildLog('2027-01-06', 500)];

  expect(resolveDraft({ mode: 'total', amountText: '1300', date: '2027-01-05' }, logs)).toMatchObject({
    delta: 300,
    resultingTotal: 1_800,
    hasLaterLogs: true,
  });
});

test('an unchanged total is rejected', () => {
  expect(resolveDraft({ mode: 'total', amountText: '1000' }, [buildLog('2027-01-04', 1_000)])).toMatchObject({
    message: 'Your total is unchanged at 1,000.',
  });
});

test('a cut below 0 is rejected with the total that it would give', () => {
  expect(resolveDraft({ amountText: '300', isCut: true }, [buildLog('2027-01-04', 100)])).toMatchObject({
    message: "The total would be −200, and it can't go below 0.",
  });
});

test('a delta above 10,000,000 is rejected', () => {
  expect(resolveDraft({ amountText: '10000001' })).toMatchObject({
    message: 'One log can hold up to 10,000,000 words.',
  });
});

test.each(['2027-01-03', '2027-01-09'])('rejects the date %s, outside start date..today', (date) => {
  expect(resolveDraft({ amountText: '1', date })).toMatchObject({ status: 'invalid', field: 'date' });
});

test('a note of 201 characters is rejected', () => {
  expect(resolveDraft({ amountText: '1', note: 'a'.repeat(201) })).toMatchObject({ field: 'note' });
});

test('an edit replaces the delta of the edited log in the total', () => {
  const logs = [buildLog('2027-01-04', 1_000), buildLog('2027-01-05', 500)];

  expect(resolveDraft({ ...createLogDraft(logs[0], 'delta', null), amountText: '200' }, logs)).toMatchObject({
    delta: 200,
    resultingTotal: 700,
  });
});

test('a stored log dated after today stays editable', () => {
  const log = buildLog('2027-01-09', 500);

  expect(resolveDraft(createLogDraft(log, 'delta', null), [log])).toMatchObject({ status: 'valid' });
});
