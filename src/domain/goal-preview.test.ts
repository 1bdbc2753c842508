import { buildDailyLogs, buildInput } from '../../test/support/progress-inputs';
import { describeDeficitIncrease, previewProgress } from './goal-preview';
import { calculateProgress } from './progress';

const buildRange = (startDate, endDate = startDate) => ({ startDate, endDate });

describe('describeDeficitIncrease', () => {
  /** Describes adding `range` on 8 January, after four days of `delta` words. */
  function describeEdit(delta, range) {
    const input = buildInput({
      logs: buildDailyLogs('2027-01-04', Array(4).fill(delta)),
      today: '2027-01-08',
    });
    const fields = { ...input.project, timeOff: [range] };
    return describeDeficitIncrease(calculateProgress(input), previewProgress(fields, input, input.today));
  }

  it('gives the deficit that future time off causes', () => {
    expect(describeEdit(1_000, buildRange('2027-01-18', '2027-01-27'))).toContain('1,000 words behind');
  });

  it.each([
    ['the writer stays ahead', 2_000, buildRange('2027-01-18', '2027-01-27')],
    ['the deficit falls', 100, buildRange('2027-01-05')],
    ['no writing day is left', 1_000, buildRange('2027-01-08', '2027-02-22')],
  ])('is null when %s', (_, delta, range) => {
    expect(describeEdit(delta, range)).toBeNull();
  });
});
