import { screen } from 'expo-router/testing-library';

import { DEFAULT_SETTINGS } from '@/domain/entities';

import { createFakeClock } from '../fakes/fake-clock';
import { buildLog, buildProject } from '../support/builders';
import { logWords, pressButton, pressControl } from '../support/interactions';
import { readWidgetState } from '../support/read-widget-state';
import { advanceTimers, renderApp } from '../support/render-app';

/** Renders at 01:30 on 6 January, after 1,000 words on 4 January. */
function renderAfterMidnight({
  dayEndHour = 4,
  project = buildProject(),
  logs = [],
  path = '/projects/project-1',
} = {}) {
  return renderApp({
    data: {
      projects: [project],
      logs: [buildLog('2027-01-04', 1_000), ...logs],
      settings: { ...DEFAULT_SETTINGS, dayEndHour },
    },
    path,
    services: { clock: createFakeClock('2027-01-06', '01:30') },
  });
}

async function advanceClock({ clock }, time) {
  clock.setDateTime('2027-01-06', time);
  await advanceTimers(60_000);
  await advanceTimers();
}

const listLogDates = ({ storage }) => storage.getData().logs.map(({ date }) => date);

it('says in the Log sheet which date the words count for', async () => {
  await renderAfterMidnight();
  await pressButton('Log words');
  expect(screen.getByText("Your day ends at 4:00, so today's words count for 5 January.")).toBeOnTheScreen();
});

it('uses the calendar date, without a notice, when the day ends at midnight', async () => {
  const services = await renderAfterMidnight({ dayEndHour: 0 });
  await logWords('500');
  await pressButton('Log words');
  expect(listLogDates(services)).toEqual(['2027-01-04', '2027-01-06']);
  expect(screen.queryByText(/Your day ends/)).toBeNull();
});

it('counts a log for the goal and the streak of the previous date', async () => {
  const services = await renderAfterMidnight();
  await logWords('1000');
  expect(listLogDates(services)).toEqual(['2027-01-04', '2027-01-05']);
  expect(screen.getByLabelText("Today's goal: 1,000 of 1,000 words, Goal met")).toBeOnTheScreen();
  expect(screen.getByLabelText(/streak.* 2 days/i)).toBeOnTheScreen();
});

it('starts the next day at the day-end hour while the app is open', async () => {
  const services = await renderAfterMidnight({ logs: [buildLog('2027-01-05', 520)] });
  await advanceClock(services, '03:59');
  expect(screen.getByLabelText(/^Today's goal: 520 of 1,000 words/)).toBeOnTheScreen();

  await advanceClock(services, '04:00');
  expect(screen.getByLabelText(/^Today's goal: 0 of 1,010 words/)).toBeOnTheScreen();
  expect(readWidgetState(services)).toMatchObject({ todayLogged: 0, todayGoal: 1_010, dayEndHour: 4 });
});

it('keeps the deadline open until the day-end hour', async () => {
  const services = await renderAfterMidnight({ project: buildProject({ deadline: '2027-01-05' }) });
  expect(screen.getByLabelText(/^Today's goal: 0 of 49,000 words/)).toBeOnTheScreen();

  await advanceClock(services, '04:00');
  expect(screen.getByRole('heading', { name: 'Deadline passed' })).toBeOnTheScreen();
});

it('changes today, and no log date, when the setting changes', async () => {
  const services = await renderAfterMidnight({
    dayEndHour: 0,
    logs: [buildLog('2027-01-06', 300)],
    path: '/settings',
  });
  expect(readWidgetState(services)).toMatchObject({ todayLogged: 300, written: 1_300 });

  await pressButton(/^My day ends at/);
  await pressControl('radio', '4:00');
  expect(readWidgetState(services)).toMatchObject({ todayLogged: 0, written: 1_300 });
  expect(listLogDates(services)).toEqual(['2027-01-04', '2027-01-06']);
});
