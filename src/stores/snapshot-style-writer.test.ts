import { createDefaultStyle } from '@/domain/snapshot/style';

import { buildProject } from '../../test/support/builders';
import { createTestStore } from '../../test/support/create-test-store';
import { createSnapshotStyleWriter } from './snapshot-style-writer';

const buildStyle = (caption) => ({ ...createDefaultStyle('project-1'), caption });

async function createTestWriter() {
  const { store, services } = await createTestStore({ projects: [buildProject()] });
  const onError = jest.fn();
  return { writer: createSnapshotStyleWriter(store, onError), storage: services.storage, onError };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a burst of changes is one transaction with the last style', async () => {
  const { writer, storage } = await createTestWriter();
  for (const caption of ['H', 'Ha', 'Half']) writer.scheduleWrite(buildStyle(caption));
  await jest.runAllTimersAsync();

  expect(storage.transactions).toHaveLength(1);
  expect(storage.getData().snapshotStyles).toEqual([buildStyle('Half')]);
});

test('a flush writes at once, and only once', async () => {
  const { writer, storage } = await createTestWriter();
  writer.scheduleWrite(buildStyle('Half'));
  writer.flushWrite();
  await jest.advanceTimersByTimeAsync(0);
  expect(storage.transactions).toHaveLength(1);

  writer.flushWrite();
  await jest.runAllTimersAsync();
  expect(storage.transactions).toHaveLength(1);
});

test('a failed write is reported, and the next flush retries it', async () => {
  const { writer, storage, onError } = await createTestWriter();
  storage.failNextWrite();
  writer.scheduleWrite(buildStyle('Half'));
  await jest.runAllTimersAsync();
  expect(onError).toHaveBeenCalledTimes(1);

  writer.flushWrite();
  await jest.runAllTimersAsync();
  expect(storage.getData().snapshotStyles).toEqual([buildStyle('Half')]);
});
