import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import { ScrollBody } from '../layout/ScrollBody';
import { Column } from '../primitives/Flex';
import { Text } from '../primitives/Text';
import { useIsShortWindow } from '../primitives/useIsShortWindow';
import { useAnnouncement } from './useAnnouncement';

type StatusBodyProps = { illustration: ReactNode; title: string; message: string; children?: ReactNode };

export function StatusBody({ illustration, title, message, children }: StatusBodyProps) {
  const isShortWindow = useIsShortWindow();
  useAnnouncement(title);
  return (
    <ScrollBody>
      <Column gap="md" justify="center" style={styles.content}>
        <Column align="center" gap="lg" style={styles.hero}>
          <Column style={isShortWindow && styles.reducedIllustration}>{illustration}</Column>
          <Column gap="xs">
            <Text role="heading" variant="title" align="center">
              {title}
            </Text>
            <Text color="textMuted" align="center">
              {message}
            </Text>
          </Column>
        </Column>
        {children}
      </Column>
    </ScrollBody>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  // A transform does not affect layout, so the margin releases the height.
  reducedIllustration: { marginVertical: -spacing.xxl, transform: [{ scale: 0.6 }] },
  hero: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
