import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import { IconCircle } from '../display/IconCircle';
import { Column } from '../primitives/Flex';
import type { IconName } from '../primitives/Icon';
import { Text } from '../primitives/Text';

type FormIntroductionProps = { icon: IconName; title: string; message: string };

export function FormIntroduction({ icon, title, message }: FormIntroductionProps) {
  return (
    <Column gap="sm" align="center" style={styles.container}>
      <IconCircle name={icon} tone="warning" size={64} />
      <Text role="heading" variant="title" align="center">
        {title}
      </Text>
      <Text color="textMuted" align="center" style={styles.message}>
        {message}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({ container: { padding: spacing.sm }, message: { alignSelf: 'stretch' } });
