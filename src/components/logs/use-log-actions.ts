import type { WordLog } from '@/domain/entities';
import type { LogDraft } from '@/domain/log-draft';
import { formatCount } from '@/domain/number-format';
import { useAppContext } from '@/providers/app-context';
import { deleteLog, restoreLog, saveLogDraft, type SavedLog } from '@/stores/log-actions';

type Milestone = 'targetReached' | 'goalMet';

const MILESTONE_TEXT: Record<Milestone, string> = { targetReached: 'Target reached!', goalMet: 'Goal met.' };

function findMilestone({ previousProgress, progress }: SavedLog): Milestone | null {
  if (progress.phase === 'completed' && previousProgress.phase !== 'completed') return 'targetReached';
  return progress.isGoalMet && !previousProgress.isGoalMet ? 'goalMet' : null;
}

function describeNewLog({ delta }: WordLog): string {
  return `${formatCount(Math.abs(delta), 'word')} ${delta < 0 ? 'cut' : 'logged'}`;
}

interface LogActions {
  saveLog: (projectId: string, draft: LogDraft) => Promise<void>;
  removeLog: (log: WordLog) => Promise<void>;
}

/** The log actions with their feedback: a toast with Undo, a haptic for a milestone, and the celebration. */
export function useLogActions(): LogActions {
  const { appStore, overlayStore, services } = useAppContext();
  const { showToast, setCelebrating } = overlayStore.getState();

  return {
    async saveLog(projectId, draft) {
      const { editedLog } = draft;
      const savedLog = await saveLogDraft(appStore, projectId, draft);
      const milestone = findMilestone(savedLog);
      const summary = editedLog ? 'Log updated' : describeNewLog(savedLog.log);

      if (milestone) services.haptics.play('success');
      if (milestone === 'targetReached') setCelebrating(true);
      showToast({
        message: milestone ? `${summary}. ${MILESTONE_TEXT[milestone]}` : summary,
        undo: () => (editedLog ? restoreLog(appStore, editedLog) : deleteLog(appStore, savedLog.log)),
      });
    },
    async removeLog(log) {
      await deleteLog(appStore, log);
      showToast({ message: 'Log deleted', undo: () => restoreLog(appStore, log) });
    },
  };
}
