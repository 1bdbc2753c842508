export interface FailureInjector<Operation extends string> {
  /** Makes the next call of `operation` throw `error`. */
  failNext(operation: Operation, error?: Error): void;
  throwIfInjected(operation: Operation): void;
}

export function createFailureInjector<Operation extends string>(): FailureInjector<Operation> {
  const errorsByOperation = new Map<Operation, Error>();
  return {
    failNext(operation, error = new Error(`Injected failure of "${operation}"`)) {
      errorsByOperation.set(operation, error);
    },
    throwIfInjected(operation) {
      const error = errorsByOperation.get(operation);
      errorsByOperation.delete(operation);
      if (error) throw error;
    },
  };
}
