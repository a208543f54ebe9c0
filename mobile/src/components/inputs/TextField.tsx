import { useState, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, type TextInputProps } from 'react-native';

import { radii, sizes, spacing } from '../../constants/theme';
import { createStyles, useTheme } from '../../hooks/useTheme';
import { Button, type ButtonAction } from '../buttons/Button';
import { IconButton } from '../buttons/IconButton';
import { Column, Row } from '../primitives/Flex';
import { FontScaleLimit, MAX_FONT_SCALE, useFontScale, useIsLargeText } from '../primitives/FontScaleLimit';
import { Icon, type IconName } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { FieldError } from './FieldError';
import { inputStyle } from './inputStyle';

const MIN_MULTILINE_HEIGHT = 104;
const MAX_MULTILINE_HEIGHT = 200;

export type TextFieldProps = TextInputProps & {
  label: string;
  isLabelHidden?: boolean;
  /** Displayed beside `label`, or below the field with large text. */
  labelAction?: ButtonAction;
  icon?: IconName;
  prefix?: string;
  trailing?: ReactNode;
  error?: string;
  hint?: string;
  isPassword?: boolean;
  ref?: Ref<TextInput>;
};

export function TextField({
  label,
  isLabelHidden = false,
  labelAction,
  icon,
  prefix,
  trailing,
  error,
  hint,
  isPassword = false,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: TextFieldProps) {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);
  const isLargeText = useIsLargeText();
  const minHeight = MIN_MULTILINE_HEIGHT * useFontScale();
  const multilineHeights = { minHeight, maxHeight: Math.max(minHeight, MAX_MULTILINE_HEIGHT) };

  return (
    <Column style={styles.container}>
      {!isLabelHidden && (
        <Row justify="space-between" isWrapping>
          <Text variant="bodyStrong">{label}</Text>
          {labelAction && !isLargeText && <Button variant="link" style={styles.labelAction} {...labelAction} />}
        </Row>
      )}
      <Row style={[styles.field, isFocused && styles.focused, Boolean(error) && styles.invalid]}>
        {icon && <Icon name={icon} color="textMuted" />}
        {prefix ? (
          <Text variant="strong" color="textMuted">
            {prefix}
          </Text>
        ) : null}
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          placeholderTextColor={colors.textMuted}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          {...(isPassword && { secureTextEntry: !isPasswordVisible, autoCapitalize: 'none', autoCorrect: false })}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && [styles.multiline, multilineHeights], style]}
        />
        {isPassword && (
          <IconButton
            variant="plain"
            icon={isPasswordVisible ? 'eye-off-outline' : 'eye-outline'}
            label={t(isPasswordVisible ? 'common.field.hidePassword' : 'common.field.showPassword')}
            onPress={() => setIsPasswordVisible(!isPasswordVisible)}
            style={styles.passwordToggle}
          />
        )}
        <FontScaleLimit>{trailing}</FontScaleLimit>
      </Row>
      {error ? <FieldError message={error} /> : null}
      {hint && !error ? (
        <Text variant="caption" color="textMuted">
          {hint}
        </Text>
      ) : null}
      {labelAction && isLargeText && <Button variant="link" style={styles.stackedAction} {...labelAction} />}
    </Column>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: { gap: 6 },
  labelAction: { marginVertical: -spacing.md },
  stackedAction: { alignSelf: 'flex-start' },
  field: {
    minHeight: sizes.field,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.background,
  },
  focused: { borderColor: colors.link, backgroundColor: colors.surface, boxShadow: `0 0 0 3px ${colors.primaryTint}` },
  invalid: { borderColor: colors.danger },
  input: { ...inputStyle, color: colors.text },
  multiline: { paddingVertical: spacing.md, textAlignVertical: 'top' },
  passwordToggle: { marginRight: -spacing.md },
}));
