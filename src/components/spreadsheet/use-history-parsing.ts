import { useEffect, useState } from 'react';

import { parseHistoryCsvIncrementally } from '@/domain/history-csv';
import type { HistoryCsvOptions, HistoryCsvResult } from '@/domain/spreadsheet/history-types';
import { useServices } from '@/hooks/use-app';
import { runInTimeSlices } from '@/stores/spreadsheet-task';

type ParsingState = HistoryCsvResult | { status: 'parsing'; progress: number };

/** Parses `text` in time slices. A change of either argument, or unmounting, cancels the run. */
export function useHistoryParsing(text: string, options: HistoryCsvOptions): ParsingState {
  const { logError } = useServices();
  const [run, setRun] = useState<{ text: string; options: HistoryCsvOptions; state: ParsingState } | null>(
    null,
  );

  useEffect(() => {
    const controller = new AbortController();
    const publishState = (state: ParsingState): void => setRun({ text, options, state });
    runInTimeSlices(
      parseHistoryCsvIncrementally(text, options),
      (progress) => publishState({ status: 'parsing', progress }),
      controller.signal,
    ).then(publishState, (error: unknown) => {
      if (controller.signal.aborted) return;
      logError(error);
      publishState({
        status: 'invalid',
        message: 'Something went wrong while reading. Nothing was changed.',
      });
    });
    return () => controller.abort();
  }, [text, options, logError]);

  return run?.text === text && run.options === options ? run.state : { status: 'parsing', progress: 0 };
}
