import { useTranslation } from 'react-i18next';
import { TextInput, type TextInputProps } from 'react-native';

import { radii, spacing } from '../../constants/theme';
import { createStyles, useTheme } from '../../hooks/useTheme';
import { IconButton } from '../buttons/IconButton';
import { Row } from '../primitives/Flex';
import { MAX_FONT_SCALE } from '../primitives/FontScaleLimit';
import { Icon } from '../primitives/Icon';
import { inputStyle } from './inputStyle';

/** The placeholder is the field's only visible label, and it cannot wrap. */
const MAX_PLACEHOLDER_FONT_SCALE = 1.5;

type SearchFieldProps = Omit<TextInputProps, 'style'> & {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  isOnHeader?: boolean;
};

export function SearchField({ label, isOnHeader = false, ...inputProps }: SearchFieldProps) {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const styles = useStyles();
  const mutedColor = isOnHeader ? 'onPrimaryMuted' : 'textMuted';

  return (
    <Row gap="md" style={[styles.field, isOnHeader ? styles.onHeader : styles.onSurface]}>
      <Icon name="search-outline" color={mutedColor} />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors[mutedColor]}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        returnKeyType="search"
        autoCapitalize="none"
        autoCorrect={false}
        maxFontSizeMultiplier={inputProps.value === '' ? MAX_PLACEHOLDER_FONT_SCALE : MAX_FONT_SCALE}
        {...inputProps}
        style={[inputStyle, { color: isOnHeader ? colors.onPrimary : colors.text }]}
      />
      {inputProps.value !== '' && (
        <IconButton
          variant={isOnHeader ? 'header' : 'plain'}
          icon="close-circle"
          label={t('common.field.clearSearch')}
          onPress={() => inputProps.onChangeText('')}
          style={styles.clearButton}
        />
      )}
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  field: { minHeight: 48, paddingLeft: spacing.lg, paddingRight: spacing.xs, borderRadius: radii.field },
  onHeader: { backgroundColor: colors.onPrimaryFill },
  onSurface: { borderWidth: 1, borderColor: colors.borderStrong, backgroundColor: colors.surface },
  clearButton: { backgroundColor: 'transparent' },
}));
