import { buildCatchUpPlan, buildLog } from '../../test/support/builders';
import { createTestStore } from '../../test/support/create-test-store';
import { buildMissedWeekInput } from '../../test/support/progress-inputs';
import { startCatchUpPlan } from './catch-up-actions';
import { deleteLog, restoreLog } from './log-actions';

const { project, today } = buildMissedWeekInput();

async function createMissedWeekStore(catchUpPlans = []) {
  const { store, services } = await createTestStore({ projects: [project], catchUpPlans }, today);
  return { store, services, getStoredPlans: () => services.storage.getData().catchUpPlans };
}

describe('startCatchUpPlan', () => {
  it('stores an active plan that starts today', async () => {
    const { store, getStoredPlans } = await createMissedWeekStore();
    await startCatchUpPlan(store, project.id, 7);
    expect(getStoredPlans()).toEqual([buildCatchUpPlan({ id: expect.any(String) })]);
  });

  it('ends the earlier plan', async () => {
    const { store, getStoredPlans } = await createMissedWeekStore([
      buildCatchUpPlan({ createdOn: '2027-01-09' }),
    ]);
    await startCatchUpPlan(store, project.id, null);
    expect(getStoredPlans()).toMatchObject([
      { id: 'plan-1', active: false, endedOn: today },
      { windowDays: null, active: true, endedOn: null },
    ]);
  });

  it('keeps the earlier plan when the write fails', async () => {
    const { store, services, getStoredPlans } = await createMissedWeekStore([buildCatchUpPlan()]);
    services.storage.failNextWrite();
    await expect(startCatchUpPlan(store, project.id, 3)).rejects.toThrow();
    expect(getStoredPlans()).toEqual([buildCatchUpPlan()]);
  });

  it('measures the deficit on the new date when the date has changed', async () => {
    const { store, services, getStoredPlans } = await createMissedWeekStore();
    services.clock.setDateTime('2027-01-12', '00:01');
    await startCatchUpPlan(store, project.id, 7);
    expect(getStoredPlans()).toMatchObject([{ createdOn: '2027-01-12', deficit: 8_000 }]);
  });
});

it('stores a plan as active again when the log that cleared it is deleted', async () => {
  const { store, getStoredPlans } = await createMissedWeekStore([buildCatchUpPlan()]);
  const log = buildLog(today, 8_000);
  await restoreLog(store, log);
  expect(getStoredPlans()).toMatchObject([{ active: false }]);
  await deleteLog(store, log);
  expect(getStoredPlans()).toMatchObject([{ active: true }]);
});
