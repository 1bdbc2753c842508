import type { ReactElement } from 'react';

import type { ProjectProps } from '@/components/shell/ProjectRoute';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { SheetContent } from '@/components/ui/SheetContent';
import { getCatchUpError } from '@/domain/catch-up-options';
import { useToday } from '@/hooks/use-app';

import { CatchUpForm } from './CatchUpForm';

interface CatchUpSheetProps extends ProjectProps {
  isOpen: boolean;
  onClose: () => void;
}

export function CatchUpSheet({ projectState, isOpen, onClose }: CatchUpSheetProps): ReactElement {
  const today = useToday();
  // The date can change while the sheet is open.
  const catchUpError = getCatchUpError(projectState.progress);
  return (
    <Sheet isOpen={isOpen} onClose={onClose}>
      {catchUpError ? (
        <SheetContent title="Catch up" footer={<Button label="Done" variant="secondary" onPress={onClose} />}>
          <AppText color="textMuted">{catchUpError}</AppText>
        </SheetContent>
      ) : (
        <CatchUpForm projectState={projectState} today={today} onClose={onClose} />
      )}
    </Sheet>
  );
}
