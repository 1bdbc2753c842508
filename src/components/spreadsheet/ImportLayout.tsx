import type { ComponentProps, ReactElement } from 'react';

import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';

/** The frame that every step of the import shares. */
export function ImportLayout({ children, ...screenProps }: ComponentProps<typeof Screen>): ReactElement {
  return (
    <Screen {...screenProps}>
      <ScreenHeader title="Import history" exitKind="close" />
      {children}
    </Screen>
  );
}
