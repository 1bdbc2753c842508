import type { CatchUpPlan, Project, Settings, SnapshotStyle, WordLog } from '@/domain/entities';

import type { SqlTable } from './sql-table';

// Free text is stored as a JSON string: its escapes preserve NUL and lone surrogates, which C strings
// and UTF-8 do not.

export const PROJECTS_TABLE: SqlTable<Project> = {
  name: 'projects',
  keyColumn: 'id',
  columns: {
    id: 'id',
    title: 'title_json',
    targetWords: 'target_words',
    startingWords: 'starting_words',
    startDate: 'start_date',
    deadline: 'deadline',
    writingWeekdays: 'writing_weekdays_json',
    timeOff: 'time_off_json',
    status: 'status',
    createdAt: 'created_at',
    updatedAt: 'updated_at',
  },
};

export const WORD_LOGS_TABLE: SqlTable<WordLog> = {
  name: 'word_logs',
  keyColumn: 'id',
  columns: {
    id: 'id',
    projectId: 'project_id',
    date: 'date',
    delta: 'delta',
    note: 'note_json',
    createdAt: 'created_at',
  },
};

export const CATCH_UP_PLANS_TABLE: SqlTable<CatchUpPlan> = {
  name: 'catch_up_plans',
  keyColumn: 'id',
  columns: {
    id: 'id',
    projectId: 'project_id',
    createdOn: 'created_on',
    deficit: 'deficit',
    windowDays: 'window_days',
    active: 'active_json',
    endedOn: 'ended_on',
  },
};

export const SNAPSHOT_STYLES_TABLE: SqlTable<SnapshotStyle> = {
  name: 'snapshot_styles',
  keyColumn: 'project_id',
  columns: {
    projectId: 'project_id',
    format: 'format',
    themeId: 'theme_id',
    accentHex: 'accent_hex',
    showFields: 'show_fields_json',
    caption: 'caption_json',
  },
};

export const SETTINGS_TABLE: SqlTable<Settings> = {
  name: 'settings',
  keyColumn: 'id',
  columns: {
    weekStart: 'week_start',
    defaultCatchUpDays: 'default_catch_up_days',
    widgetProjectId: 'widget_project_id',
    appearance: 'appearance',
    dayEndHour: 'day_end_hour',
    reminderTime: 'reminder_time',
  },
};
