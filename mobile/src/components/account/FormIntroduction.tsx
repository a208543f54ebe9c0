import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import { Illustration, type IllustrationName } from '../illustrations/Illustration';
import { Column } from '../primitives/Flex';
import { Text } from '../primitives/Text';
import { useIsShortWindow } from '../primitives/useIsShortWindow';

const ILLUSTRATION_WIDTH = 150;

type FormIntroductionProps = { illustration: IllustrationName; title: string; message: string };

export function FormIntroduction({ illustration, title, message }: FormIntroductionProps) {
  // In a short window the keyboard leaves no height for the illustration.
  const isShortWindow = useIsShortWindow();
  return (
    <Column gap="sm" align="center" style={styles.container}>
      {!isShortWindow && <Illustration name={illustration} width={ILLUSTRATION_WIDTH} />}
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
