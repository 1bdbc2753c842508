import { useCallback, useEffect, useState } from 'react';

import { useServices } from '@/hooks/use-app';
import { listRecoveryCopies, type RecoveryCopy } from '@/stores/recovery-copies';

export function useRecoveryCopies(): { copies: readonly RecoveryCopy[]; refreshCopies: () => void } {
  const services = useServices();
  const [copies, setCopies] = useState<readonly RecoveryCopy[]>([]);
  const refreshCopies = useCallback(() => {
    listRecoveryCopies(services).then(setCopies, services.logError);
  }, [services]);

  useEffect(refreshCopies, [refreshCopies]);
  return { copies, refreshCopies };
}
