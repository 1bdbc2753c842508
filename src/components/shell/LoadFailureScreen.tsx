import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { useAppStore } from '@/hooks/use-app';
import { useSubmit } from '@/hooks/use-submit';

import { FailureScreen } from './FailureScreen';

const MESSAGES = {
  failed: {
    title: "Couldn't open your projects",
    message: 'Nothing has been deleted. Check that your phone has free storage, then try again.',
  },
  newerSchema: {
    title: 'Update Inkpace to continue',
    message: 'Your projects were saved by a newer version of Inkpace. Nothing has been changed or deleted.',
  },
};

export function LoadFailureScreen({ loadStatus }: { loadStatus: keyof typeof MESSAGES }): ReactElement {
  const store = useAppStore();
  const { submit, isSubmitting } = useSubmit(() => store.load());
  return (
    <FailureScreen icon="database" {...MESSAGES[loadStatus]}>
      <Button label="Retry" isBusy={isSubmitting} onPress={submit} />
    </FailureScreen>
  );
}
