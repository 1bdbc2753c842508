import { buildLog, buildProject } from '../../test/support/builders';
import { calculateProgress } from './progress';
import { describeWidgetEntry } from './widget-text';

const WEEKDAYS_ONLY = { writingWeekdays: [1, 2, 3, 4, 5] };

function describeEntry(today, logs = [], projectOverrides = {}) {
  const project = buildProject(projectOverrides);
  return describeWidgetEntry(project, calculateProgress({ project, logs, catchUpPlans: [], today }), today);
}

/** Returns the small widget's line, then the medium widget's heading, goal line and pace line. */
function listLines(text) {
  return [
    text.summaryEmphasis + text.summaryDetail,
    text.goalHeading,
    text.goalEmphasis + text.goalDetail,
    text.paceText,
  ];
}

describe('describeWidgetEntry', () => {
  it.each([
    [
      'a writing day',
      describeEntry('2027-01-11', [buildLog('2027-01-11', 200)]),
      ['200 of 1,163 today', "Today's goal", '200 of 1,163', 'Behind by 6,800 words'],
    ],
    [
      'a met goal',
      describeEntry('2027-01-04', [buildLog('2027-01-04', 1_275)]),
      ['✓ 1,275 of 1,000 today', 'Goal met', '1,275 of 1,000', 'Ahead by 1,275 words'],
    ],
    [
      'a day off',
      describeEntry('2027-01-09', [], WEEKDAYS_ONLY),
      ['Day off', 'Day off', '1,613 on Monday', 'Behind by 6,944 words'],
    ],
    [
      'a project that has not started',
      describeEntry('2027-01-03'),
      ['Starts tomorrow', 'First goal', '1,000 tomorrow', 'Not started'],
    ],
    [
      'a completed project',
      describeEntry('2027-01-09', [buildLog('2027-01-04', 52_100)]),
      ['Finished', 'Finished', '52,100 words', 'Target reached'],
    ],
    [
      'a passed deadline',
      describeEntry('2027-02-23', [buildLog('2027-01-04', 49_999)]),
      ['Deadline passed', 'Deadline passed', '1 to go', 'Behind by 1 word'],
    ],
    [
      'a project without writing days left',
      describeEntry('2027-01-09', [], { ...WEEKDAYS_ONLY, deadline: '2027-01-10' }),
      ['No writing days left', 'No writing days left', '50,000 to go', 'Behind by 50,000 words'],
    ],
    [
      'a cut that reopens a completed project',
      describeEntry('2027-01-05', [buildLog('2027-01-04', 50_000), buildLog('2027-01-05', -300)]),
      ['300 to go today', "Today's goal", '300 to go', 'Ahead by 48,700 words'],
    ],
  ])('describes %s', (_description, text, expectedLines) => {
    expect(listLines(text)).toEqual(expectedLines);
  });

  it('uses the success tone only once the goal is met', () => {
    const tones = [999, 1_000].map(
      (delta) => describeEntry('2027-01-04', [buildLog('2027-01-04', delta)]).goalTone,
    );

    expect(tones).toEqual(['neutral', 'success']);
  });

  it('includes the title, the total, the goal and the pace in the accessibility label', () => {
    expect(describeEntry('2027-01-11', [buildLog('2027-01-10', 2_000)]).accessibilityLabel).toBe(
      "The Salt Orchard. 4%, 2,000 of 50,000 words. Today's goal: 0 of 1,117. Behind by 5,000 words.",
    );
  });
});
