import type { ReactElement } from 'react';

import type { ProjectProps } from '@/components/shell/ProjectRoute';
import { AppText } from '@/components/ui/AppText';
import type { LocalDate } from '@/domain/local-date';
import type { LogDraft, ValidLogDraft } from '@/domain/log-draft';
import { formatNumber, formatSignedNumber } from '@/domain/number-format';
import { useToday } from '@/hooks/use-app';
import type { ProjectState } from '@/stores/app-state';

function describeMilestone(
  { project, progress }: ProjectState,
  draft: LogDraft,
  log: ValidLogDraft,
  today: LocalDate,
): string | null {
  if (progress.phase === 'completed') return null;
  if (log.resultingTotal >= project.targetWords) return 'reaches your target';
  const addsToToday = log.date === today && (draft.editedLog?.date ?? today) === today;
  const meetsGoal = progress.wordsToGo > 0 && log.resultingTotal - progress.written >= progress.wordsToGo;
  return addsToToday && meetsGoal ? "meets today's goal" : null;
}

interface LogOutcomeProps extends ProjectProps {
  draft: LogDraft;
  /** Null while the draft is incomplete. */
  log: ValidLogDraft | null;
}

/** The live line under the amount: what saving would do. */
export function LogOutcome({ projectState, draft, log }: LogOutcomeProps): ReactElement {
  const today = useToday();
  const { written, wordsToGo } = projectState.progress;

  if (!log) {
    return (
      <AppText variant="secondary" color="textMuted" isCentered>
        {`Total so far ${formatNumber(written)}${wordsToGo > 0 ? ` · ${formatNumber(wordsToGo)} to go today` : ''}`}
      </AppText>
    );
  }

  const milestone = describeMilestone(projectState, draft, log, today);
  const showsDelta = draft.mode === 'total' || log.delta < 0;
  return (
    <AppText variant="secondary" color="textMuted" isCentered aria-live="polite">
      {showsDelta && <AppText variant="secondaryStrong">{formatSignedNumber(log.delta)}</AppText>}
      {showsDelta ? ' · total becomes ' : 'Total becomes '}
      <AppText variant="secondaryStrong">{formatNumber(log.resultingTotal)}</AppText>
      {milestone !== null && ' · '}
      {milestone !== null && (
        <AppText variant="secondaryStrong" color="successText">
          {milestone}
        </AppText>
      )}
      {log.hasLaterLogs && '\nLater logs are added on top of this total.'}
    </AppText>
  );
}
