import fc from 'fast-check';

import { calculateProgress } from '@/domain/progress';
import { ValidationError } from '@/domain/validation-error';
import { selectWidgetProject } from '@/domain/widget-project';
import { buildWidgetState } from '@/domain/widget-state';
import { groupRowsByProject } from '@/stores/apply-change';

import { readWidgetState } from '../support/read-widget-state';
import { ACTION_NAMES, actionArbitrary, runAction } from './actions';
import { createAppHarness, INJECTED_FAILURE } from './app-harness';

const RUN_COUNT = 30;
const ACTIONS_PER_RUN = 100;
const TEST_TIMEOUT_MS = 600_000;

function expectDatabaseToMatchModel({ projectsById }, model) {
  const storedProjects = [...projectsById].map(([projectId, { project, logs }]) => [
    projectId,
    {
      written: logs.reduce((sum, log) => sum + log.delta, project.startingWords),
      logCount: logs.length,
      isArchived: project.status === 'archived',
    },
  ]);
  expect(new Map(storedProjects)).toEqual(model.projects);
}

function expectScreenStateToMatchDatabase(state, { projectsById, settings }) {
  expect(state.settings).toEqual(settings);
  expect([...state.projectsById.values()]).toEqual(
    [...projectsById.values()].map((rows) => ({
      ...rows,
      progress: calculateProgress({ ...rows, today: state.today }),
    })),
  );
}

function expectDerivedColumnsToMatchProgress(state) {
  for (const { project, catchUpPlans, progress } of state.projectsById.values()) {
    if (project.status !== 'archived')
      expect(project.status).toBe(progress.written >= project.targetWords ? 'completed' : 'active');
    const expectedActiveIds = progress.catchUp?.state === 'active' ? [progress.catchUp.planId] : [];
    expect(catchUpPlans.filter((plan) => plan.active).map((plan) => plan.id)).toEqual(expectedActiveIds);
  }
}

function expectWidgetToMatchDatabase(widgetState, { projectsById, settings }, today) {
  const rows = selectWidgetProject(projectsById.values(), settings.widgetProjectId);
  expect(widgetState).toEqual(
    rows &&
      buildWidgetState({
        ...rows,
        today,
        dayEndHour: settings.dayEndHour,
        updatedAt: widgetState?.updatedAt,
      }),
  );
}

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] }));
afterEach(() => jest.useRealTimers());

test(
  'the database, the screen state and the widget state agree after each of 3,000 random actions',
  async () => {
    const succeededNames = new Set();
    const actionsArbitrary = fc.array(actionArbitrary, {
      minLength: ACTIONS_PER_RUN,
      maxLength: ACTIONS_PER_RUN,
    });

    const property = fc.asyncProperty(actionsArbitrary, async (actions) => {
      const harness = await createAppHarness();
      const model = { projects: new Map(), undo: null, backup: null };
      for (const action of actions) {
        try {
          await runAction(harness, model, action);
          succeededNames.add(action.name);
        } catch (error) {
          if (!(error instanceof ValidationError) && error !== INJECTED_FAILURE) throw error;
        }
        // The widget sync runs in a later task.
        await jest.runOnlyPendingTimersAsync();

        const state = harness.store.getState();
        const tables = groupRowsByProject(await harness.readDatabase());
        expectDatabaseToMatchModel(tables, model);
        expectScreenStateToMatchDatabase(state, tables);
        expectDerivedColumnsToMatchProgress(state);
        expectWidgetToMatchDatabase(readWidgetState(harness.services), tables, state.today);
      }
      harness.close();
    });

    await fc.assert(property, { seed: 2027, numRuns: RUN_COUNT, endOnFailure: true });
    expect(succeededNames).toEqual(new Set(ACTION_NAMES));
  },
  TEST_TIMEOUT_MS,
);
