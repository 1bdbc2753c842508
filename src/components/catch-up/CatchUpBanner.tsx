import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { ProjectProps } from '@/components/shell/ProjectRoute';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import type { IconName } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { TONE_COLORS } from '@/components/ui/tone-colors';
import { describeCatchUp, type CatchUpDescription } from '@/domain/catch-up-text';
import type { CatchUpStatus } from '@/domain/progress-types';
import { useToday } from '@/hooks/use-app';
import { SPACING } from '@/theme';

const STATE_ICONS: Record<CatchUpStatus['state'], IconName> = {
  active: 'trendingUp',
  cleared: 'circleCheck',
  expired: 'calendarClock',
};

/** Reports the current plan on the detail screen. Renders nothing without one. */
export function CatchUpBanner({
  projectState,
  onCatchUp,
}: ProjectProps & { onCatchUp: () => void }): ReactElement | null {
  const description = describeCatchUp(projectState, useToday());
  if (!description) return null;

  const { state, tone, text, detail } = description;
  return (
    <Notice tone={tone} icon={STATE_ICONS[state]} title={text} message={detail}>
      {state === 'expired' && (
        <Button label="Catch up again" variant="secondary" size="compact" onPress={onCatchUp} />
      )}
    </Notice>
  );
}

/** The compact form of the banner, for a home card. */
export function CatchUpLine({
  description: { tone, text },
}: {
  description: CatchUpDescription;
}): ReactElement {
  return (
    <AppText variant="captionStrong" color={TONE_COLORS[tone].text} style={styles.line}>
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({ line: { marginTop: SPACING.xs } });
