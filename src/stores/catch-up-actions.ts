import { createCatchUpPlan } from '@/domain/catch-up-options';
import { endCatchUpPlans } from '@/domain/catch-up-plans';

import { getProjectState } from './app-state';
import type { AppStore } from './app-store';

/** Stores a plan that starts today and ends any earlier one. A null `windowDays` selects the spread option. */
export async function startCatchUpPlan(
  store: AppStore,
  projectId: string,
  windowDays: number | null,
): Promise<void> {
  await store.commit(({ state, generateId }) => {
    const { today } = state;
    const projectState = getProjectState(state, projectId);
    const newPlan = createCatchUpPlan({ ...projectState, today }, windowDays, generateId());
    const plans = [...endCatchUpPlans(projectState.catchUpPlans, today), newPlan];
    return plans.map((plan) => ({ type: 'putCatchUpPlan', plan }));
  });
}
