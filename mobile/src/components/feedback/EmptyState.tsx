import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { spacing } from '../../constants/theme';
import { Button, type ButtonAction } from '../buttons/Button';
import { Illustration, type IllustrationName } from '../illustrations/Illustration';
import { Column } from '../primitives/Flex';
import { Text } from '../primitives/Text';

const SHORT_WINDOW_HEIGHT = 640;
const COMPACT_ILLUSTRATION_WIDTH = 150;

type EmptyStateProps = {
  illustration: IllustrationName;
  title: string;
  message: string;
  action?: ButtonAction & { isPending?: boolean; requiresConnection?: boolean };
  isCompact?: boolean;
  children?: ReactNode;
};

export function EmptyState({ illustration, title, message, action, isCompact = false, children }: EmptyStateProps) {
  const { height, fontScale } = useWindowDimensions();
  const isSmall = isCompact || height < SHORT_WINDOW_HEIGHT * fontScale;
  return (
    <Column align="center" justify="center" gap="lg" style={[styles.container, isSmall && styles.compact]}>
      <Illustration name={illustration} width={isSmall ? COMPACT_ILLUSTRATION_WIDTH : undefined} />
      <Column gap="xs" style={styles.text}>
        <Text role="heading" variant="heading" align="center">
          {title}
        </Text>
        <Text color="textMuted" align="center">
          {message}
        </Text>
      </Column>
      {action && <Button size={isCompact ? 'small' : 'regular'} style={styles.action} {...action} />}
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, paddingHorizontal: spacing.gutter, paddingVertical: spacing.xxl },
  compact: { paddingVertical: spacing.lg },
  text: { maxWidth: 300 },
  action: { minWidth: 216 },
});
