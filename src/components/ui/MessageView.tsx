import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/theme';

import { AppText } from './AppText';
import { Donut } from './Donut';
import { Icon, type IconName } from './Icon';

interface MessageViewProps {
  icon: IconName;
  title: string;
  message: string;
  /** An `error` has an empty ring and a muted icon. */
  kind?: 'empty' | 'error';
}

/** An empty or error state. `children` holds its actions. */
export function MessageView({
  icon,
  title,
  message,
  kind = 'empty',
  children,
}: PropsWithChildren<MessageViewProps>): ReactElement {
  const isError = kind === 'error';
  return (
    <View style={styles.container}>
      <Donut
        size={isError ? 120 : 160}
        strokeWidth={isError ? 10 : 14}
        writtenFraction={isError ? 0 : 0.3}
        plannedFraction={isError ? 0 : 0.52}
      >
        <Icon name={icon} size={isError ? 36 : 44} color={isError ? 'textMuted' : 'accentGraphic'} />
      </Donut>
      <View style={styles.text}>
        <AppText role="heading" variant="title" isCentered>
          {title}
        </AppText>
        <AppText color="textMuted" isCentered>
          {message}
        </AppText>
      </View>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xxl,
    paddingTop: SPACING.lg,
    paddingBottom: SPACING.xxxl,
  },
  text: { maxWidth: 300, gap: SPACING.sm },
  actions: { minWidth: 200, maxWidth: '100%', gap: SPACING.sm },
});
