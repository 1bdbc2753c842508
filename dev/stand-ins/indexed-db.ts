const DATABASE_NAME = 'inkpace-preview';
const STORE_NAMES = ['databases', 'documents'] as const;

type ObjectStoreName = (typeof STORE_NAMES)[number];

function openIndexedDb(): Promise<IDBDatabase> {
  return new Promise((resolve, reject) => {
    const request = indexedDB.open(DATABASE_NAME);
    request.onupgradeneeded = () => STORE_NAMES.forEach((name) => request.result.createObjectStore(name));
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });
}

/** Runs one request in its own transaction, and resolves to its result after the commit. */
export async function runStoreRequest<Result>(
  storeName: ObjectStoreName,
  createRequest: (store: IDBObjectStore) => IDBRequest<Result>,
): Promise<Result> {
  const database = await openIndexedDb();
  return new Promise<Result>((resolve, reject) => {
    const transaction = database.transaction(storeName, 'readwrite');
    const request = createRequest(transaction.objectStore(storeName));
    transaction.oncomplete = () => resolve(request.result);
    transaction.onabort = () => reject(transaction.error);
  }).finally(() => database.close());
}

export async function clearIndexedDb(): Promise<void> {
  for (const storeName of STORE_NAMES) await runStoreRequest(storeName, (store) => store.clear());
}
