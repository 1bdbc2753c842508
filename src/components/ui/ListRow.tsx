import type { ReactElement } from 'react';
import { ActivityIndicator, Pressable, View } from 'react-native';

import { createStylesHook, SPACING, useTheme } from '@/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { RadioIndicator } from './RadioIndicator';

interface ListRowProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  description?: string;
  /** The current value, at the trailing edge. */
  value?: string;
  /** Makes the row a radio button, without the chevron. */
  isSelected?: boolean;
  isBusy?: boolean;
}

export function ListRow({
  label,
  onPress,
  icon,
  description,
  value,
  isSelected,
  isBusy = false,
}: ListRowProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const isRadio = isSelected !== undefined;
  return (
    <Pressable
      role={isRadio ? 'radio' : 'button'}
      aria-label={[label, value, description].filter(Boolean).join(', ')}
      aria-checked={isSelected}
      aria-busy={isBusy}
      onPress={onPress}
      style={({ pressed }) => [styles.row, pressed && styles.pressedRow]}
    >
      {icon && (
        <View style={styles.iconTile}>
          <Icon name={icon} size={18} />
        </View>
      )}
      <View style={styles.text}>
        <View style={styles.labelLine}>
          <AppText variant={isSelected ? 'bodyStrong' : 'body'} style={styles.shrinkable}>
            {label}
          </AppText>
          {value !== undefined && (
            <AppText color="textMuted" numberOfLines={1} style={styles.shrinkable}>
              {value}
            </AppText>
          )}
        </View>
        {description !== undefined && (
          <AppText variant="secondary" color="textMuted">
            {description}
          </AppText>
        )}
      </View>
      <View style={styles.accessory}>
        {isBusy && <ActivityIndicator color={colors.textMuted} aria-hidden />}
        {!isBusy && !isRadio && <Icon name="chevronRight" size={18} color="textMuted" />}
        {!isBusy && isRadio && <RadioIndicator isSelected={isSelected} />}
      </View>
    </Pressable>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.md,
    paddingVertical: 10,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  pressedRow: { backgroundColor: colors.fill },
  iconTile: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 10,
    backgroundColor: colors.fill,
  },
  text: { flex: 1 },
  labelLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  shrinkable: { flexShrink: 1, maxWidth: '100%' },
  accessory: { width: 20, marginLeft: -SPACING.xs, alignItems: 'center' },
}));
