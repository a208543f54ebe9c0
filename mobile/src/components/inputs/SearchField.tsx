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
};

/** Has the colors of a control on the header. */
export function SearchField({ label, ...inputProps }: SearchFieldProps) {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const styles = useStyles();

  return (
    <Row gap="md" style={styles.field}>
      <Icon name="search-outline" color="onPrimaryMuted" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.onPrimaryMuted}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        returnKeyType="search"
        autoCapitalize="none"
        autoCorrect={false}
        maxFontSizeMultiplier={inputProps.value === '' ? MAX_PLACEHOLDER_FONT_SCALE : MAX_FONT_SCALE}
        {...inputProps}
        style={[inputStyle, { color: colors.onPrimary }]}
      />
      {inputProps.value !== '' && (
        <IconButton
          variant="header"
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
  field: {
    minHeight: 48,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    borderRadius: radii.field,
    backgroundColor: colors.onPrimaryFill,
  },
  clearButton: { backgroundColor: 'transparent' },
}));
