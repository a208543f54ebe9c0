import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components';
import { useCurrentUser } from '../../../queries/session';
import { PhoneSheet } from './PhoneSheet';
import type { OrderDraft } from './useOrderDraft';

type SubmitButtonProps = { draft: OrderDraft; isSubmitting: boolean; onSubmit: () => void };

/** Submits the order, after asking for the top-up or the phone number that the server would require. */
export function SubmitButton({ draft, isSubmitting, onSubmit }: SubmitButtonProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { phone } = useCurrentUser();
  const [isPhoneSheetVisible, setIsPhoneSheetVisible] = useState(false);
  const { quote, quoteQuery, slotsQuery } = draft;
  const isLoading = slotsQuery.isLoading || (quoteQuery.isFetching && (!quote || quoteQuery.isPlaceholderData));

  function getDisabledReason(): string | undefined {
    if (!draft.service || draft.serviceError) return t('booking.form.missing.service');
    if (!draft.address || draft.addressError) return t('booking.form.missing.address');
    if (!draft.hasAvailableSlots) return t('booking.form.missing.availableSlot');
    if (!draft.isSlotAvailable) return t('booking.form.missing.slot');
    return quote ? undefined : t('booking.form.missing.quote');
  }

  if (quote?.balanceShortfall && draft.hasAvailableSlots) {
    const openTopUp = () => navigation.navigate('TopUp', { amount: quote.balanceShortfall });
    return <Button label={t('booking.form.topUp')} onPress={openTopUp} requiresConnection />;
  }
  return (
    <>
      <Button
        label={t('booking.form.submit')}
        onPress={phone ? onSubmit : () => setIsPhoneSheetVisible(true)}
        isPending={isSubmitting || isLoading}
        disabledReason={isLoading ? undefined : getDisabledReason()}
        requiresConnection
      />
      {isPhoneSheetVisible && <PhoneSheet onSaved={onSubmit} onClose={() => setIsPhoneSheetVisible(false)} />}
    </>
  );
}
