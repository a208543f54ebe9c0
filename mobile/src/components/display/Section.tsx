import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import { Button, type ButtonAction } from '../buttons/Button';
import { Row } from '../primitives/Flex';
import { Text } from '../primitives/Text';

type SectionTitleProps = { title: string; action?: ButtonAction };

export function SectionRow({ action, children }: { action?: ButtonAction; children: ReactNode }) {
  return (
    <Row justify="space-between" style={styles.row}>
      {children}
      {action && <Button variant="link" style={styles.action} {...action} />}
    </Row>
  );
}

export function SectionLabel({ title, action }: SectionTitleProps) {
  return (
    <SectionRow action={action}>
      <Text role="heading" variant="overline" color="textMuted">
        {title}
      </Text>
    </SectionRow>
  );
}

export function SectionHeading({ title, action }: SectionTitleProps) {
  return (
    <SectionRow action={action}>
      <Text role="heading" variant="heading">
        {title}
      </Text>
    </SectionRow>
  );
}

const styles = StyleSheet.create({
  row: { marginTop: spacing.xs, marginBottom: -spacing.xs },
  // Keeps the 44-point touch target from increasing the row's height.
  action: { marginVertical: -spacing.md },
});
