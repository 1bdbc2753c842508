import fc from 'fast-check';

import { serializeBackup } from '@/domain/backup/backup-format';
import { parseBackup } from '@/domain/backup/parse-backup';
import { parseHistoryCsv } from '@/domain/history-csv';
import { addDaysToDate, ISO_WEEKDAYS } from '@/domain/local-date';
import { createLogDraft } from '@/domain/log-draft';
import { DEFAULT_IMPORT_CHOICES } from '@/domain/spreadsheet/import-plan';
import { selectStoredData } from '@/stores/app-state';
import { importBackup } from '@/stores/backup-import';
import { startCatchUpPlan } from '@/stores/catch-up-actions';
import { deleteLog, restoreLog, saveLogDraft } from '@/stores/log-actions';
import {
  archiveProject,
  createProject,
  deleteProject,
  editProject,
  restoreProject,
} from '@/stores/project-actions';
import { updateSettings } from '@/stores/settings-actions';
import { importHistory } from '@/stores/spreadsheet-import';

/*
 * An action calls the app, then updates the model, so a rejected call leaves the model unchanged.
 * The model is { projects: Map<id, { written, logCount, isArchived }>, undo, backup }.
 */

function addToModel(model, projectId, words, logCount) {
  const project = model.projects.get(projectId);
  model.projects.set(projectId, {
    ...project,
    written: project.written + words,
    logCount: project.logCount + logCount,
  });
}

function buildSchedule({ dayOffset, dayCount, weekdays, hasTimeOff }, today) {
  const startDate = addDaysToDate(today, -dayOffset);
  return {
    startDate,
    deadline: addDaysToDate(today, dayCount),
    writingWeekdays: weekdays,
    timeOff: hasTimeOff ? [{ startDate: today, endDate: addDaysToDate(today, 3) }] : [],
  };
}

function getDelta({ words, isCut }) {
  return isCut ? -words : words;
}

function buildDraft({ words, isCut, dayOffset }, today, editedLog = null) {
  const date = addDaysToDate(today, -(dayOffset % 3));
  return { ...createLogDraft(editedLog, 'delta', null), amountText: String(words), isCut, date };
}

const GLOBAL_ACTIONS = {
  async createProject({ store }, model, input) {
    const schedule = buildSchedule(input, store.getState().today);
    const projectId = await createProject(store, {
      title: 'Draft',
      targetWords: input.words * 8,
      startingWords: 5,
      ...schedule,
    });
    model.projects.set(projectId, { written: 5, logCount: 0, isArchived: false });
  },
  async undo({ store }, model) {
    await model.undo?.(store);
    model.undo = null;
  },
  async exportBackup({ store, services }, model) {
    const text = serializeBackup({
      exportedAt: services.clock.getTimestamp(),
      data: selectStoredData(store.getState()),
    });
    expect(() => parseBackup(text)).not.toThrow();
    model.backup = { text, projects: new Map(model.projects) };
  },
  async importBackup({ store, services }, model) {
    if (!model.backup) return;
    await importBackup(store, services, parseBackup(model.backup.text));
    model.projects = new Map(model.backup.projects);
    model.undo = null;
  },
};

const PROJECT_ACTIONS = {
  async addLog({ store }, model, input, { project }) {
    const { log } = await saveLogDraft(store, project.id, buildDraft(input, store.getState().today));
    addToModel(model, project.id, getDelta(input), 1);
    model.undo = async (currentStore) => {
      await deleteLog(currentStore, log);
      addToModel(model, project.id, -getDelta(input), -1);
    };
  },
  async logNewTotal({ store }, model, input, { project }) {
    await saveLogDraft(store, project.id, {
      ...createLogDraft(null, 'total', null),
      amountText: String(input.words * 3),
    });
    addToModel(model, project.id, input.words * 3 - model.projects.get(project.id).written, 1);
  },
  async editLog({ store }, model, input, { project, logs }) {
    const log = logs[input.index % logs.length];
    if (!log) return;
    await saveLogDraft(store, project.id, buildDraft(input, store.getState().today, log));
    addToModel(model, project.id, getDelta(input) - log.delta, 0);
    model.undo = null;
  },
  async deleteLog({ store }, model, input, { project, logs }) {
    const log = logs[input.index % logs.length];
    if (!log) return;
    await deleteLog(store, log);
    addToModel(model, project.id, -log.delta, -1);
    model.undo = async (currentStore) => {
      await restoreLog(currentStore, log);
      addToModel(model, project.id, log.delta, 1);
    };
  },
  async importSpreadsheet({ store }, model, input, { project, logs }) {
    const date = addDaysToDate(store.getState().today, -input.dayOffset);
    if (logs.some((log) => log.date === date)) return;
    const history = parseHistoryCsv(`Date,Words added\n${date},${input.words}`, { countMode: 'delta' });
    await importHistory(store, {
      projectId: project.id,
      history,
      choices: { ...DEFAULT_IMPORT_CHOICES, isPartOfStartingWords: false },
    });
    addToModel(model, project.id, input.words, 1);
  },
  editProject: ({ store }, _model, input, { project }) =>
    editProject(store, project.id, {
      ...buildSchedule(input, store.getState().today),
      startDate: project.startDate,
      targetWords: input.words * 8,
    }),
  startCatchUp: ({ store }, _model, input, { project }) =>
    startCatchUpPlan(store, project.id, input.hasTimeOff ? null : 3 + (input.index % 5)),
  chooseWidgetProject: ({ store }, _model, input, { project }) =>
    updateSettings(store, {
      widgetProjectId: input.isCut || project.status === 'archived' ? null : project.id,
    }),
  async toggleArchived({ store }, model, _input, { project }) {
    const isArchived = !model.projects.get(project.id).isArchived;
    await (isArchived ? archiveProject : restoreProject)(store, project.id);
    model.projects.set(project.id, { ...model.projects.get(project.id), isArchived });
  },
  async deleteProject({ store }, model, _input, { project }) {
    await deleteProject(store, project.id);
    model.projects.delete(project.id);
  },
};

const DEVICE_ACTIONS = {
  moveDate: (harness, _model, input) => harness.moveDate(input.isCut ? -1 : 1 + (input.index % 4)),
  restart: (harness) => harness.restart(),
};

export const ACTION_NAMES = Object.keys({ ...GLOBAL_ACTIONS, ...PROJECT_ACTIONS, ...DEVICE_ACTIONS });

const rareBooleanArbitrary = fc.nat(4).map((value) => value === 0);

export const actionArbitrary = fc.record({
  // The repeated names are the most frequent in use.
  name: fc.constantFrom(
    ...ACTION_NAMES,
    'addLog',
    'addLog',
    'addLog',
    'moveDate',
    'moveDate',
    'createProject',
  ),
  failsWrite: rareBooleanArbitrary,
  index: fc.nat(100),
  words: fc.integer({ min: 1, max: 3_000 }),
  isCut: rareBooleanArbitrary,
  dayOffset: fc.integer({ min: -2, max: 12 }),
  dayCount: fc.integer({ min: 1, max: 25 }),
  weekdays: fc.subarray([...ISO_WEEKDAYS], { minLength: 3 }),
  hasTimeOff: rareBooleanArbitrary,
});

export async function runAction(harness, model, input) {
  if (input.name in DEVICE_ACTIONS) return DEVICE_ACTIONS[input.name](harness, model, input);

  const projectStates = [...harness.store.getState().projectsById.values()];
  const projectState = projectStates[input.index % projectStates.length];
  const action =
    GLOBAL_ACTIONS[input.name] ?? (projectState ? PROJECT_ACTIONS[input.name] : GLOBAL_ACTIONS.createProject);
  harness.failsCommits = input.failsWrite;
  try {
    await action(harness, model, input, projectState);
  } finally {
    harness.failsCommits = false;
  }
}
