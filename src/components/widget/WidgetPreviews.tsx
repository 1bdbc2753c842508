import { useMemo, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { selectWidgetProject } from '@/domain/widget-project';
import { buildWidgetState } from '@/domain/widget-state';
import { useAppState, useServices, useToday } from '@/hooks/use-app';
import { createStylesHook, RADII, SCREEN_GUTTER, SPACING } from '@/theme';

import { EmptyWidget } from './EmptyWidget';
import { MediumWidget } from './MediumWidget';
import { SmallWidget } from './SmallWidget';
import { MEDIUM_WIDGET_WIDTH } from './WidgetFrame';

const BACKDROP_PADDING = SPACING.md;

/** Both widget sizes, drawn from the state that the native widgets read. */
export function WidgetPreviews(): ReactElement {
  const styles = useStyles();
  const { clock } = useServices();
  const today = useToday();
  const dayEndHour = useAppState(({ settings }) => settings.dayEndHour);
  const projectState = useAppState(({ projectsById, settings }) =>
    selectWidgetProject(projectsById.values(), settings.widgetProjectId),
  );
  const state = useMemo(
    () =>
      projectState &&
      buildWidgetState({ ...projectState, today, dayEndHour, updatedAt: clock.getTimestamp() }),
    [projectState, today, dayEndHour, clock],
  );
  const entry = state?.timelineEntries.find(({ date }) => date === today);
  const availableWidth = useWindowDimensions().width - 2 * (SCREEN_GUTTER + BACKDROP_PADDING);

  return (
    <View style={styles.backdrop}>
      {state && entry ? (
        <>
          <MediumWidget state={state} entry={entry} width={Math.min(MEDIUM_WIDGET_WIDTH, availableWidth)} />
          <SmallWidget state={state} entry={entry} />
        </>
      ) : (
        <EmptyWidget />
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  backdrop: {
    alignItems: 'center',
    gap: SPACING.md,
    padding: BACKDROP_PADDING,
    borderRadius: RADII.sheet + SPACING.sm,
    backgroundColor: colors.border,
  },
}));
