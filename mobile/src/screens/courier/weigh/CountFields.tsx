import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextInput } from 'react-native';

import { Column, FieldError, IconButton, ListRow, Row, Stepper, triggerHaptic } from '../../../components';
import { inputStyle } from '../../../components/inputs/inputStyle';
import { fonts, sizes, typography } from '../../../constants/theme';
import { useFormat } from '../../../hooks/useFormat';
import { createStyles, useTheme } from '../../../hooks/useTheme';
import { useConfig } from '../../../queries/config';
import type { OrderSummary } from '../../../services/api/generated';
import type { WeighingValues } from '../../../store/jobDrafts';

const MAX_GARMENT_DIGIT_COUNT = 3;

type ItemCountFieldProps = { control: Control<WeighingValues>; order: OrderSummary; previewError?: string };

export function ItemCountField({ control, order, previewError }: ItemCountFieldProps) {
  const { t } = useTranslation();
  const { formatRupiah, formatUnit } = useFormat();
  const maxItemCount = useConfig()?.pricing.maxItemCount ?? Infinity;
  const { field, fieldState } = useController({ control, name: 'itemCount' });
  const error = fieldState.error?.message ?? previewError;
  const label = t('courier.weigh.itemCount');
  const unit = formatUnit({ kind: order.serviceKind, unit: order.unit });

  return (
    <Column gap="sm">
      <ListRow
        title={label}
        subtitle={t('courier.weigh.unitPrice', { price: formatRupiah(order.unitPrice), unit })}
        trailing={<Stepper label={label} value={field.value} onChange={field.onChange} min={1} max={maxItemCount} />}
      />
      {error ? <FieldError message={error} /> : null}
    </Column>
  );
}

/** Unlike `Stepper`, it also takes typed digits, because a bag holds dozens of garments. */
export function GarmentCountField({ control }: { control: Control<WeighingValues> }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const { value, onChange } = useController({ control, name: 'garmentCount' }).field;
  const label = t('courier.weigh.pieces');
  const count = Number(value);

  function stepCount(delta: number): void {
    triggerHaptic('selection');
    onChange(String(count + delta || ''));
  }

  const stepper = (
    <Row gap="none">
      <IconButton
        icon="remove"
        label={t('common.field.decrease', { label })}
        isDisabled={count === 0}
        onPress={() => stepCount(-1)}
      />
      <Row style={styles.inputBox}>
        <TextInput
          aria-label={label}
          value={value}
          onChangeText={(text) => onChange(text.replace(/\D/g, ''))}
          placeholder="0"
          placeholderTextColor={colors.textMuted}
          inputMode="numeric"
          returnKeyType="done"
          maxLength={MAX_GARMENT_DIGIT_COUNT}
          maxFontSizeMultiplier={1.3}
          selectTextOnFocus
          style={styles.input}
        />
      </Row>
      <IconButton icon="add" label={t('common.field.increase', { label })} onPress={() => stepCount(1)} />
    </Row>
  );

  return <ListRow title={label} subtitle={t('courier.weigh.piecesHint')} trailing={stepper} />;
}

const useStyles = createStyles(({ colors }) => ({
  inputBox: { width: sizes.touchTarget, height: sizes.touchTarget },
  input: {
    ...inputStyle,
    fontFamily: fonts.bold,
    fontSize: typography.heading.fontSize,
    textAlign: 'center',
    color: colors.text,
  },
}));
