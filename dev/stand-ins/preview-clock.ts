import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { setHours } from 'date-fns/setHours';

import type { Clock } from '@/services/clock';

import { readPreviewSettings } from './preview-settings';

/** The browser's clock. An override replaces the local date and time, and timestamps stay real and ordered. */
export function createPreviewClock(): Clock {
  return {
    getTimestamp: () => new Date().toISOString(),
    getLocalDateTime() {
      const { clockOverride } = readPreviewSettings();
      const now = clockOverride ? setHours(parseISO(clockOverride.date), clockOverride.hour) : new Date();
      return {
        date: lightFormat(now, 'yyyy-MM-dd'),
        hour: now.getHours(),
        minute: now.getMinutes(),
        second: now.getSeconds(),
      };
    },
  };
}
