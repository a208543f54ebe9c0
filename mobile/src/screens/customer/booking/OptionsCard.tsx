import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card, FormTextField, Icon, ListRow, SwitchRow } from '../../../components';
import { useFormat } from '../../../hooks/useFormat';
import { joinDetails } from '../../../utils/joinDetails';
import type { OrderDraft } from './useOrderDraft';

/** The insurance switch and the note. */
export function OptionsCard({ draft: { form, quote } }: { draft: OrderDraft }) {
  const { t } = useTranslation();
  const { formatRupiah } = useFormat();
  const { field, formState } = useController({ control: form.control, name: 'insured' });
  const hasPrefilledNote = Boolean(formState.defaultValues?.notes);
  const [isNoteVisible, setIsNoteVisible] = useState(hasPrefilledNote);
  return (
    <Card isDivided gap="sm">
      <SwitchRow
        leading={<Icon name="shield-checkmark" size={26} color="success" />}
        title={joinDetails(t('booking.form.insurance'), quote && formatRupiah(quote.offeredInsuranceFee))}
        subtitle={
          quote
            ? t('booking.form.insuranceLimit', { amount: formatRupiah(quote.payoutLimit) })
            : t('booking.form.insuranceScope')
        }
        value={field.value}
        onValueChange={field.onChange}
      />
      {isNoteVisible ? (
        <FormTextField
          control={form.control}
          name="notes"
          label={t('booking.form.note')}
          placeholder={t('booking.form.notePlaceholder')}
          autoFocus={!hasPrefilledNote}
          multiline
        />
      ) : (
        <ListRow
          leading={<Icon name="create-outline" size={26} color="textMuted" />}
          title={t('booking.form.addNote')}
          titleVariant="body"
          titleColor="textMuted"
          hasChevron={false}
          onPress={() => setIsNoteVisible(true)}
        />
      )}
    </Card>
  );
}
