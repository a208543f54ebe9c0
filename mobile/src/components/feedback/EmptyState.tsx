import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { Button, type ButtonAction } from '../buttons/Button';
import { Illustration, type IllustrationName } from '../illustrations/Illustration';
import { Column } from '../primitives/Flex';
import { useFontScale } from '../primitives/FontScaleLimit';
import { Text } from '../primitives/Text';
import { useIsShortWindow } from '../primitives/useIsShortWindow';

/** At a font scale of 1. */
const MAX_TEXT_WIDTH = 300;

type EmptyStateProps = {
  illustration: IllustrationName;
  title: string;
  message: string;
  action?: ButtonAction & { isPending?: boolean; requiresConnection?: boolean; disabledReason?: string | null };
  isCompact?: boolean;
  children?: ReactNode;
};

/** Its illustration takes only the height that the text and `action` leave, which keeps them in view. */
export function EmptyState({ illustration, title, message, action, isCompact = false, children }: EmptyStateProps) {
  const fontScale = useFontScale();
  const isShortWindow = useIsShortWindow();
  return (
    <Column
      align="center"
      justify="center"
      gap={isShortWindow ? 'md' : 'lg'}
      style={[styles.container, !isShortWindow && styles.padded]}
    >
      <View
        style={[
          styles.illustration,
          isCompact && styles.compactIllustration,
          isShortWindow && styles.shortIllustration,
        ]}
      >
        <View style={StyleSheet.absoluteFill}>
          <Illustration name={illustration} width="100%" />
        </View>
      </View>
      <Column gap="xs" style={{ width: '100%', maxWidth: MAX_TEXT_WIDTH * fontScale }}>
        <Text role="heading" variant="heading" align="center">
          {title}
        </Text>
        <Text color="textMuted" align="center">
          {message}
        </Text>
      </Column>
      {action && <Button size={isCompact || isShortWindow ? 'small' : 'regular'} style={styles.action} {...action} />}
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  padded: { paddingVertical: spacing.lg },
  illustration: { flexGrow: 1, alignSelf: 'stretch', minHeight: 102, maxHeight: 150 },
  compactIllustration: { flexGrow: 0 },
  shortIllustration: { minHeight: 72 },
  action: { minWidth: 216 },
});
