import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ProjectProps } from '@/components/shell/ProjectRoute';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { calculateForecast, describeForecast } from '@/domain/forecast';
import { useToday } from '@/hooks/use-app';
import { SPACING } from '@/theme';

/** Renders nothing without a forecast. */
export function ForecastLine({ projectState }: ProjectProps): ReactElement | null {
  const today = useToday();
  const forecast = useMemo(() => calculateForecast({ ...projectState, today }), [projectState, today]);
  if (!forecast) return null;
  return (
    <View style={styles.row}>
      <Icon name="flag" size={16} color="textMuted" />
      <AppText variant="secondary" color="textMuted" style={styles.text}>
        {describeForecast(forecast.finishDate, today)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, paddingHorizontal: SPACING.xs },
  text: { flex: 1 },
});
