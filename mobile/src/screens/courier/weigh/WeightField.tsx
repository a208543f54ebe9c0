import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { Column, FieldError, IconButton, Row, Text, triggerHaptic } from '../../../components';
import { inputStyle } from '../../../components/inputs/inputStyle';
import { fonts, radii, spacing } from '../../../constants/theme';
import { useFormat } from '../../../hooks/useFormat';
import { createStyles, useTheme } from '../../../hooks/useTheme';
import type { WeighingValues } from '../../../store/jobDrafts';
import { parseWeight } from '../../../utils/parseWeight';
import { createWeightRules } from './weightRules';

const STEP_KG = 0.1;
const UNIT_WIDTH = 28;
const DIGIT_FONT = { fontFamily: fonts.extraBold, fontSize: 52 };

type WeightFieldProps = {
  control: Control<WeighingValues>;
  /** The increment button starts from it while the field is empty. */
  estimatedKg: number;
  previewError?: string;
};

export function WeightField({ control, estimatedKg, previewError }: WeightFieldProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const { formatDecimal } = useFormat();

  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name: 'weight', rules: createWeightRules(t, { isRequired: true }) });
  const error = fieldState.error?.message ?? previewError;
  const label = t('courier.weigh.weight');
  const placeholder = formatDecimal(0);

  function stepWeight(deltaKg: number): void {
    triggerHaptic('selection');
    onChange(formatDecimal(Math.max(0, (parseWeight(value) ?? estimatedKg) + deltaKg)));
  }

  return (
    <Column gap="sm">
      <Row gap="xs" style={[styles.box, Boolean(error) && styles.invalid]}>
        <IconButton
          icon="remove"
          label={t('common.field.decrease', { label })}
          isDisabled={!parseWeight(value)}
          onPress={() => stepWeight(-STEP_KG)}
        />
        <View style={styles.value}>
          {/* A transparent copy of the text positions the unit beside the centered digits of the input. */}
          <Row aria-hidden gap="none" align="baseline" justify="center">
            <Text allowFontScaling={false} numberOfLines={1} style={styles.textCopy}>
              {value || placeholder}
            </Text>
            <Text variant="heading" color="textMuted" align="right" allowFontScaling={false} style={styles.unit}>
              {t('common.units.kg')}
            </Text>
          </Row>
          <TextInput
            ref={ref}
            aria-label={label}
            accessibilityHint={error}
            value={value}
            onChangeText={onChange}
            placeholder={placeholder}
            placeholderTextColor={colors.textMuted}
            inputMode="decimal"
            returnKeyType="done"
            allowFontScaling={false}
            selectTextOnFocus
            style={[StyleSheet.absoluteFill, styles.input]}
          />
        </View>
        <IconButton icon="add" label={t('common.field.increase', { label })} onPress={() => stepWeight(STEP_KG)} />
      </Row>
      {error ? <FieldError message={error} /> : null}
    </Column>
  );
}

const useStyles = createStyles(({ colors }) => ({
  box: {
    padding: spacing.md,
    borderRadius: radii.card,
    borderWidth: 2,
    borderColor: colors.link,
    backgroundColor: colors.surface,
  },
  invalid: { borderColor: colors.danger },
  value: { flex: 1, overflow: 'hidden' },
  textCopy: { ...DIGIT_FONT, lineHeight: 72, opacity: 0 },
  unit: { width: UNIT_WIDTH, flexShrink: 0 },
  input: {
    ...inputStyle,
    ...DIGIT_FONT,
    width: '100%',
    paddingVertical: 0,
    paddingRight: UNIT_WIDTH,
    textAlign: 'center',
    color: colors.text,
  },
}));
