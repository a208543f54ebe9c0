import { CommonActions, useNavigation } from '@react-navigation/native';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card, ConfirmSheet, Footer, ScrollBody, SectionLabel, triggerHaptic } from '../../../components';
import { useFormScroll } from '../../../components/layout/useFormScroll';
import { DiscardSheet } from '../../../components/forms/DiscardSheet';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useFormat } from '../../../hooks/useFormat';
import type { PartnerResponse } from '../../../services/api/generated';
import { AddressField } from './AddressField';
import { EstimateCard } from './EstimateCard';
import { LoadStepper } from './LoadStepper';
import { OptionsCard } from './OptionsCard';
import { QuoteNotice } from './QuoteNotice';
import { ServiceField } from './ServiceField';
import { SlotField } from './SlotField';
import { SubmitButton } from './SubmitButton';
import { useOrderDraft, type OrderPrefill } from './useOrderDraft';
import { useOrderSubmission } from './useOrderSubmission';

export function OrderForm({ partner, prefill }: { partner: PartnerResponse; prefill: OrderPrefill }) {
  const { t } = useTranslation();
  const { formatRupiah } = useFormat();
  const navigation = useNavigation();
  const { scrollRef, scrollToTop } = useFormScroll();
  const draft = useOrderDraft(partner, prefill);
  const { form, service, quote } = draft;
  const { field: loadField } = useController({ control: form.control, name: 'load' });
  const guard = useDiscardGuard(Boolean(form.formState.dirtyFields.notes));
  const { changedTotal, ...submission } = useOrderSubmission(draft, {
    onCreated: openConfirmation,
    onSlotError: scrollToTop,
  });

  /** Keeps only the tabs below the confirmation, so that Back cannot return to the booking screens. */
  function openConfirmation(orderId: string): void {
    triggerHaptic('success');
    guard.allowLeave();
    navigation.dispatch((state) =>
      CommonActions.reset({
        ...state,
        index: 1,
        routes: [...state.routes.slice(0, 1), { name: 'OrderConfirmation', params: { orderId } }],
      }),
    );
  }

  return (
    <>
      <ScrollBody ref={scrollRef}>
        <Card isDivided>
          <ServiceField draft={draft} services={partner.services} />
          <AddressField draft={draft} />
        </Card>
        <SlotField draft={draft} partner={partner} />
        {service && (
          <>
            <SectionLabel title={t(`booking.load.titles.${service.unit}`)} />
            <Card>
              <LoadStepper
                kind={service.kind}
                unit={service.unit}
                load={loadField.value}
                onChange={loadField.onChange}
              />
            </Card>
          </>
        )}
        <QuoteNotice draft={draft} />
        <OptionsCard draft={draft} />
        <EstimateCard draft={draft} />
      </ScrollBody>
      <Footer total={{ label: t(`booking.form.estimates.${service?.unit ?? 'kg'}`), amount: quote?.total }}>
        <SubmitButton draft={draft} isSubmitting={submission.isPending} onSubmit={submission.submitOrder} />
      </Footer>
      {changedTotal !== null && (
        <ConfirmSheet
          isVisible
          title={t('booking.priceChange.title')}
          message={t('booking.priceChange.message', { name: partner.name, total: formatRupiah(changedTotal) })}
          confirmLabel={t('booking.priceChange.confirm', { total: formatRupiah(changedTotal) })}
          onConfirm={() => submission.sendOrder(changedTotal)}
          onClose={submission.dismissChangedTotal}
          isPending={submission.isPending}
        />
      )}
      <DiscardSheet guard={guard} />
    </>
  );
}
