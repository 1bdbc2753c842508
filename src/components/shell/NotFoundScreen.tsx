import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';

import { FailureScreen } from './FailureScreen';

const MESSAGES = {
  project: { title: 'Project not found', message: 'It may have been deleted, or replaced by a backup.' },
  page: { title: 'Page not found', message: "That link doesn't lead anywhere in Inkpace." },
};

export function NotFoundScreen({ subject = 'page' }: { subject?: keyof typeof MESSAGES }): ReactElement {
  return (
    <FailureScreen icon="searchX" {...MESSAGES[subject]}>
      <Button label="Go to projects" onPress={() => router.dismissTo('/')} />
    </FailureScreen>
  );
}
