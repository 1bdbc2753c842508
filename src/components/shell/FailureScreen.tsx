import type { PropsWithChildren, ReactElement } from 'react';

import type { IconName } from '@/components/ui/Icon';
import { MessageView } from '@/components/ui/MessageView';
import { Screen } from '@/components/ui/Screen';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';

interface FailureScreenProps {
  icon: IconName;
  title: string;
  message: string;
}

export function FailureScreen({
  children,
  ...messageProps
}: PropsWithChildren<FailureScreenProps>): ReactElement {
  return (
    <Screen>
      <ScreenScrollView>
        <MessageView kind="error" {...messageProps}>
          {children}
        </MessageView>
      </ScreenScrollView>
    </Screen>
  );
}
