export interface FakeErrorLog {
  (error: unknown): void;
  errors: unknown[];
}

export function createFakeErrorLog(): FakeErrorLog {
  const errors: unknown[] = [];
  return Object.assign((error: unknown) => void errors.push(error), { errors });
}
