import { runInTimeSlices } from './spreadsheet-task';

/** Each step takes 30 ms on the mocked clock. */
function* createSlowTask(events: unknown[]) {
  const readTime = jest.spyOn(performance, 'now');
  for (const step of [1, 2, 3, 4]) {
    readTime.mockReturnValue(step * 30);
    events.push(`step ${step}`);
    yield step / 4;
  }
  return 'result';
}

beforeEach(() => void jest.spyOn(performance, 'now').mockReturnValue(0));
afterEach(() => void jest.restoreAllMocks());

it('reports progress and lets timers run between slices', async () => {
  const events: unknown[] = [];
  setTimeout(() => events.push('timer'), 0);
  await expect(runInTimeSlices(createSlowTask(events), (progress) => events.push(progress))).resolves.toBe(
    'result',
  );
  expect(events).toEqual(['step 1', 'step 2', 0.5, 'timer', 'step 3', 'step 4', 1]);
});

it('runs no further step after the signal is aborted', async () => {
  const events: unknown[] = [];
  const controller = new AbortController();
  await expect(
    runInTimeSlices(createSlowTask(events), () => controller.abort(), controller.signal),
  ).rejects.toThrow(/aborted/);
  expect(events).toEqual(['step 1', 'step 2']);
});
