import { DEFAULT_SETTINGS, type StoredData } from '@/domain/entities';
import type { Storage, StorageChange } from '@/storage/storage';

import { createFailureInjector } from './failure-injector';
import { applyFakeTransaction } from './fake-tables';

export const EMPTY_DATA: StoredData = {
  projects: [],
  logs: [],
  catchUpPlans: [],
  snapshotStyles: [],
  settings: DEFAULT_SETTINGS,
};

export interface FakeStorage extends Storage {
  /** The changes of each committed write, oldest first. */
  transactions: (readonly StorageChange[])[];
  getData(): StoredData;
  failNextWrite(error?: Error): void;
  failNextLoad(error?: Error): void;
  /** Keeps the next write pending until the returned function is called. */
  blockNextWrite(): () => void;
}

function cloneJson<Value>(value: Value): Value {
  return JSON.parse(JSON.stringify(value));
}

export function createFakeStorage(initialData: Partial<StoredData> = {}): FakeStorage {
  const failures = createFailureInjector<'load' | 'write'>();
  const transactions: (readonly StorageChange[])[] = [];
  let data = applyFakeTransaction(EMPTY_DATA, [
    { type: 'replaceAll', data: cloneJson({ ...EMPTY_DATA, ...initialData }) },
  ]);
  let writeBarrier = Promise.resolve();

  return {
    transactions,
    getData: () => cloneJson(data),
    failNextWrite: (error) => failures.failNext('write', error),
    failNextLoad: (error) => failures.failNext('load', error),
    blockNextWrite() {
      let unblockWrite = (): void => undefined;
      writeBarrier = new Promise((resolve) => (unblockWrite = resolve));
      return unblockWrite;
    },
    async load() {
      await writeBarrier;
      failures.throwIfInjected('load');
      return cloneJson(data);
    },
    async write(changes) {
      await writeBarrier;
      failures.throwIfInjected('write');
      data = applyFakeTransaction(data, cloneJson(changes));
      transactions.push(changes);
    },
  };
}
