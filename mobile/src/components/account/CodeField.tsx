import { useState, type Ref } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { radii, sizes } from '../../constants/theme';
import { createStyles } from '../../hooks/useTheme';
import { FieldError } from '../inputs/FieldError';
import { inputStyle } from '../inputs/inputStyle';
import { Column, Row } from '../primitives/Flex';
import { Text } from '../primitives/Text';

type CodeFieldProps = {
  label: string;
  digitCount: number;
  value: string;
  onChange: (code: string) => void;
  error?: string;
  ref?: Ref<TextInput>;
};

/** Draws one box per digit under a single transparent input, so that paste and autofill work. */
export function CodeField({ label, digitCount, value, onChange, error, ref }: CodeFieldProps) {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const focusedIndex = isFocused ? Math.min(value.length, digitCount - 1) : null;

  // maxLength would truncate pasted text such as "Your code is 004217" before its digits are extracted.
  function handleChangeText(text: string): void {
    const digits = text.replace(/\D/g, '');
    const isReplacement = digits.length > digitCount && digits.startsWith(value);
    const code = (isReplacement ? digits.slice(value.length) : digits).slice(0, digitCount);
    if (code !== value) onChange(code);
  }

  return (
    <Column gap="sm">
      <View>
        <Row aria-hidden>
          {Array.from({ length: digitCount }, (_, index) => (
            <View
              key={index}
              style={[styles.box, index === focusedIndex && styles.focused, Boolean(error) && styles.invalid]}
            >
              <Text variant="title" maxFontSizeMultiplier={1.4}>
                {value[index]}
              </Text>
            </View>
          ))}
        </Row>
        <TextInput
          ref={ref}
          aria-label={label}
          accessibilityHint={error}
          value={value}
          onChangeText={handleChangeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          inputMode="numeric"
          autoComplete="one-time-code"
          selectionColor="transparent"
          autoFocus
          caretHidden
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
      {error ? <FieldError message={error} /> : null}
    </Column>
  );
}

const useStyles = createStyles(({ colors }) => ({
  box: {
    flex: 1,
    minHeight: sizes.field + 4,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.background,
  },
  focused: { borderColor: colors.link, backgroundColor: colors.surface, boxShadow: `0 0 0 3px ${colors.primaryTint}` },
  invalid: { borderColor: colors.danger },
  input: { ...inputStyle, color: 'transparent', fontSize: 1 },
}));
