import { useRef, useState } from 'react';

import { ValidationError } from '@/domain/validation-error';

import { useServices, useShowToast } from './use-app';

export const SAVE_FAILURE_MESSAGE = "Couldn't save, try again";

interface SubmitOptions {
  /** Ignores calls after the first success: a closing sheet or screen still receives taps while it animates. */
  isSingleUse?: boolean;
  /** Also reports the failure in a toast, for a control that has no space for `errorMessage`. */
  showsErrorToast?: boolean;
  /** The message for any error other than a `ValidationError`. */
  failureMessage?: string;
}

export interface Submission<Arguments extends unknown[]> {
  submit: (...actionArguments: Arguments) => void;
  isSubmitting: boolean;
  errorMessage: string | null;
  clearError: () => void;
}

/** Runs `action` at most once at a time, and converts its rejection to a message for the user. */
export function useSubmit<Arguments extends unknown[] = []>(
  action: (...actionArguments: Arguments) => Promise<unknown>,
  { isSingleUse = false, showsErrorToast = false, failureMessage = SAVE_FAILURE_MESSAGE }: SubmitOptions = {},
): Submission<Arguments> {
  const { logError } = useServices();
  const showToast = useShowToast();
  // State updates are batched, so only a ref rejects a second tap in the same frame.
  const isLockedRef = useRef(false);
  const [isSubmitting, setIsSubmitting] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  function reportFailure(error: unknown): void {
    if (!(error instanceof ValidationError)) logError(error);
    const message = error instanceof ValidationError ? error.message : failureMessage;
    setErrorMessage(message);
    if (showsErrorToast) showToast({ message, kind: 'error' });
  }

  async function runAction(actionArguments: Arguments): Promise<void> {
    if (isLockedRef.current) return;
    isLockedRef.current = true;
    setIsSubmitting(true);
    setErrorMessage(null);
    try {
      await action(...actionArguments);
      isLockedRef.current = isSingleUse;
    } catch (error) {
      isLockedRef.current = false;
      reportFailure(error);
    } finally {
      setIsSubmitting(false);
    }
  }

  return {
    submit: (...actionArguments) => void runAction(actionArguments),
    isSubmitting,
    errorMessage,
    clearError: () => setErrorMessage(null),
  };
}
