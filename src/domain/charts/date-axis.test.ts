import { buildProject } from '../../../test/support/builders';
import { buildTestModel } from '../../../test/support/chart-models';
import { buildDateLabels } from './date-axis';

function listLabelTexts(model) {
  const frame = { ...model.barAxis, width: 210, height: 100, dayCount: model.dayCount };
  return buildDateLabels(model, frame, 7)
    .sort((first, second) => first.left - second.left)
    .map(({ text, isToday }) => (isToday ? `[${text}]` : text));
}

test('labels the start, today and the deadline', () => {
  expect(listLabelTexts(buildTestModel({ today: '2027-01-29' }))).toEqual(['4 Jan', '[Today]', '22 Feb']);
});

test('omits a label that would overlap today', () => {
  expect(listLabelTexts(buildTestModel({ today: '2027-01-06' }))).toEqual(['[Today]', '22 Feb']);
});

test('labels a grouped range with months and years', () => {
  const model = buildTestModel({ project: buildProject({ deadline: '2030-06-01' }), today: '2027-01-01' });
  expect(listLabelTexts(model)).toEqual(['Jan 2027', 'Jun 2030']);
});

test('labels every day of a week, from the week start', () => {
  const model = buildTestModel({}, { kind: 'week', weekStart: 7 });
  expect(listLabelTexts(model)).toEqual(['Sun', '[Mon]', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat']);
});
