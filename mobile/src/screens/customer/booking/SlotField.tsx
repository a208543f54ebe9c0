import { StackActions, useNavigation } from '@react-navigation/native';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FieldError, Notice, QueryView, SectionLabel } from '../../../components';
import type { PartnerResponse, SlotResponse } from '../../../services/api/generated';
import { SlotsSkeleton } from './OrderFormSkeleton';
import { SlotPicker } from './SlotPicker';
import type { OrderDraft } from './useOrderDraft';

export function SlotField({ draft, partner }: { draft: OrderDraft; partner: PartnerResponse }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { field, fieldState } = useController({ control: draft.form.control, name: 'slotStart' });
  const hasSlotExpired = field.value !== '' && !draft.isSlotAvailable;
  const error = hasSlotExpired ? t('booking.slots.passed') : fieldState.error?.message;

  function openComparison(): void {
    navigation.dispatch(StackActions.popTo('ComparePartners', { serviceKind: draft.service?.kind }, { merge: true }));
  }

  function renderSlots(slots: SlotResponse[]) {
    if (!draft.hasAvailableSlots) {
      const action = { label: t('booking.slots.findAnother'), onPress: openComparison };
      return <Notice tone="danger" message={t('booking.slots.unavailable')} action={action} />;
    }
    return (
      <>
        <SlotPicker slots={slots} value={field.value} onChange={field.onChange} />
        {error ? <FieldError message={error} /> : null}
        {!partner.openingStatus.isWithinHours && (
          <Notice tone="warning" icon="moon" message={t('booking.form.closedNow', { name: partner.name })} />
        )}
      </>
    );
  }

  return (
    <>
      <SectionLabel title={t('booking.slots.title')} />
      <QueryView isInline query={draft.slotsQuery} skeleton={<SlotsSkeleton />}>
        {renderSlots}
      </QueryView>
    </>
  );
}
