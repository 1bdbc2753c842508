import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import type { ProjectProps } from '@/components/shell/ProjectRoute';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Donut } from '@/components/ui/Donut';
import { formatCount, formatNumber, formatPercent } from '@/domain/number-format';
import { describePace } from '@/domain/progress-text';
import { createStylesHook, fitFontSize, RADII, SPACING, ThemeContext, THEMES } from '@/theme';

const DONUT_SIZE = 210;
/** Keeps today's goal in view on a short screen. */
const SHORT_SCREEN_DONUT_SIZE = 192;
const SHORT_SCREEN_HEIGHT = 700;

/** The large donut, on a card that uses the dark tokens in both themes. */
export function DonutCard({ projectState: { project, progress } }: ProjectProps): ReactElement {
  const styles = useStyles();
  const donutSize = useWindowDimensions().height < SHORT_SCREEN_HEIGHT ? SHORT_SCREEN_DONUT_SIZE : DONUT_SIZE;
  const labelWidth = donutSize * 0.6;
  const percent = formatPercent(progress.written, project.targetWords);
  const written = formatNumber(progress.written);
  const target = ` / ${formatNumber(project.targetWords)}`;
  const planned = `Planned ${formatNumber(progress.plannedByToday)}`;
  const pace = describePace(progress);
  const countStyle = { fontSize: fitFontSize(written + target, labelWidth + 16, 13) };

  return (
    <View
      accessible
      role="img"
      aria-label={`${percent}, ${written} of ${formatCount(project.targetWords, 'word')}. ${planned} by today. ${pace.text}.`}
      style={styles.card}
    >
      <ThemeContext value={THEMES.dark}>
        <Donut
          size={donutSize}
          strokeWidth={18}
          writtenFraction={progress.written / project.targetWords}
          plannedFraction={progress.plannedByToday / project.targetWords}
          hasPlanMarker
        >
          <AppText
            variant="screenTitle"
            allowFontScaling={false}
            isTabular
            style={{ fontSize: fitFontSize(percent, labelWidth, donutSize * 0.175), lineHeight: 46 }}
          >
            {percent}
          </AppText>
          <AppText variant="secondary" color="textMuted" allowFontScaling={false} style={countStyle}>
            <AppText variant="secondaryStrong" allowFontScaling={false} style={countStyle}>
              {written}
            </AppText>
            {target}
          </AppText>
        </Donut>
        <View style={styles.legend}>
          <View style={styles.planned}>
            <View style={styles.plannedDot} />
            <AppText variant="secondary" color="textMuted">
              {planned}
            </AppText>
          </View>
          <Badge {...pace} />
        </View>
      </ThemeContext>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: {
    alignItems: 'center',
    gap: SPACING.xs,
    padding: SPACING.lg,
    borderRadius: RADII.sheet,
    borderWidth: 1,
    borderColor: THEMES.dark.colors.border,
    backgroundColor: colors.heroSurface,
  },
  legend: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
  planned: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingLeft: SPACING.xs },
  plannedDot: { width: 7, height: 7, borderRadius: RADII.pill, backgroundColor: THEMES.dark.colors.text },
}));
