import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { Text } from '../../components';
import { inputStyle } from '../../components/inputs/inputStyle';
import { MAX_FONT_SCALE } from '../../components/primitives/FontScaleLimit';
import { radii, spacing } from '../../constants/theme';
import { createStyles, useTheme } from '../../hooks/useTheme';

const MAX_HEIGHT = 132;

type MessageInputProps = { value: string; onChangeText: (text: string) => void };

export function MessageInput({ value, onChangeText }: MessageInputProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View style={styles.frame}>
      {/* An invisible copy of `value` sets the height, which therefore also shrinks when the text is cleared. */}
      <Text aria-hidden style={[styles.text, styles.sizer]}>{`${value} `}</Text>
      <TextInput
        multiline
        value={value}
        onChangeText={onChangeText}
        aria-label={t('chat.composer.placeholder')}
        placeholder={t('chat.composer.placeholder')}
        placeholderTextColor={colors.textMuted}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={[inputStyle, styles.text, StyleSheet.absoluteFill]}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: {
    flex: 1,
    maxHeight: MAX_HEIGHT,
    overflow: 'hidden',
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.background,
  },
  text: {
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
    fontSize: inputStyle.fontSize,
    lineHeight: 22,
    color: colors.text,
  },
  sizer: { opacity: 0 },
}));
