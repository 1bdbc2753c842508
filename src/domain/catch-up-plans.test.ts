import { buildCatchUpPlan } from '../../test/support/builders';
import { endCatchUpPlans } from './catch-up-plans';

describe('endCatchUpPlans', () => {
  it.each([null, '2027-01-20'])('lowers an endedOn of %s to the date', (endedOn) => {
    expect(endCatchUpPlans([buildCatchUpPlan({ endedOn })], '2027-01-15')).toEqual([
      buildCatchUpPlan({ endedOn: '2027-01-15', active: false }),
    ]);
  });

  it.each(['2027-01-12', '2027-01-15'])('omits a plan that ended on %s', (endedOn) => {
    expect(endCatchUpPlans([buildCatchUpPlan({ endedOn })], '2027-01-15')).toEqual([]);
  });
});
