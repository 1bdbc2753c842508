import { lightFormat } from 'date-fns/lightFormat';
import { useState, type ReactElement } from 'react';

import type { StoredData } from '@/domain/entities';
import { MAX_DATE, MIN_DATE } from '@/domain/limits';
import type { LocalDate } from '@/domain/local-date';

import { buildDemoData } from '../sample-data/demo-data';
import { buildExtremeData } from '../sample-data/extreme-data';
import { buildLongHistory } from '../sample-data/long-history';
import type { ClockOverride, PreviewPermission } from '../stand-ins/preview-controls';

const DATA_SETS: readonly { label: string; buildData: (today: LocalDate) => StoredData }[] = [
  { label: 'Load demo data', buildData: buildDemoData },
  { label: 'Load extreme data', buildData: buildExtremeData },
  {
    label: 'Load a 10-year history',
    buildData: (today) => buildLongHistory({ today, logCount: 10_000, yearCount: 10 }),
  },
];

const PERMISSIONS: readonly PreviewPermission[] = ['photos', 'notifications'];

function readRealClock(): ClockOverride {
  const now = new Date();
  return { date: lightFormat(now, 'yyyy-MM-dd'), hour: now.getHours() };
}

export function ControlPanel({ appWindow }: { appWindow: Window }): ReactElement {
  const controls = appWindow.previewControls;
  const clockOverride = controls.getClockOverride();
  const clock = clockOverride ?? readRealClock();
  const [statusText, setStatusText] = useState('');

  function restartAfterDataChange(dataChange: Promise<void>): void {
    dataChange.then(
      () => appWindow.location.replace('/'),
      (error: unknown) => setStatusText(String(error)),
    );
  }

  function setClock(nextOverride: ClockOverride | null): void {
    controls.setClockOverride(nextOverride);
    appWindow.location.reload();
  }

  function failNextWrite(): void {
    controls.failNextWrite();
    setStatusText('The next save will fail.');
  }

  function failNextLoad(): void {
    controls.failNextLoad();
    appWindow.location.reload();
  }

  return (
    <aside aria-label="Preview controls">
      <h1>Inkpace preview</h1>

      <h2>Data</h2>
      <p>Each of these replaces what the preview has stored.</p>
      {DATA_SETS.map(({ label, buildData }) => (
        <button
          key={label}
          onClick={() => restartAfterDataChange(controls.replaceAllData(buildData(clock.date)))}
        >
          {label}
        </button>
      ))}
      <button onClick={() => restartAfterDataChange(controls.reset())}>Reset to a fresh install</button>

      <h2>Clock</h2>
      <form action={(form) => setClock({ date: String(form.get('date')), hour: Number(form.get('hour')) })}>
        <label>
          Date
          <input name="date" type="date" min={MIN_DATE} max={MAX_DATE} defaultValue={clock.date} required />
        </label>
        <label>
          Hour
          <input name="hour" type="number" min={0} max={23} defaultValue={clock.hour} required />
        </label>
        <button>Set the clock</button>
      </form>
      <button disabled={clockOverride === null} onClick={() => setClock(null)}>
        Use the real time
      </button>

      <h2>Failures</h2>
      <button onClick={failNextWrite}>Fail the next write</button>
      <button onClick={failNextLoad}>Restart with a failed load</button>
      {PERMISSIONS.map((permission) => (
        <label key={permission}>
          Deny access to {permission}
          <input
            type="checkbox"
            defaultChecked={controls.isPermissionDenied(permission)}
            onChange={(event) => controls.setPermissionDenied(permission, event.target.checked)}
          />
        </label>
      ))}
      <p role="status">{statusText}</p>
    </aside>
  );
}
