import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet, ReasonSheet, showSuccessToast, triggerHaptic } from '../../../components';
import { useRecordFailedDelivery, useReleaseJob, useReturnUnpaidBag } from '../../../queries/jobs';
import { useCancelOrder } from '../../../queries/orderActions';
import { deleteJobDraft } from '../../../store/jobDrafts';
import { getFirstName } from '../../../utils/getFirstName';
import type { JobSheetProps } from './sheetProps';

export function ReleaseSheet({ order, onClose }: JobSheetProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { mutate, isPending, error } = useReleaseJob(order.id);

  function leaveJob(): void {
    deleteJobDraft(order.id);
    showSuccessToast(t('courier.release.done'));
    navigation.goBack();
  }

  return (
    <ReasonSheet
      isVisible
      isDestructive
      title={t('courier.problems.release.title')}
      message={t('courier.release.message')}
      reasons={Object.values(t('courier.release.reasons', { returnObjects: true }))}
      confirmLabel={t('courier.release.confirm')}
      onConfirm={(reason) => mutate(reason, { onSuccess: leaveJob })}
      onClose={onClose}
      isPending={isPending}
      error={error}
    />
  );
}

export function CancelPickupSheet({ order, onClose }: JobSheetProps) {
  const { t } = useTranslation();
  const { mutate, isPending, error } = useCancelOrder(order.id);
  return (
    <ReasonSheet
      isVisible
      isDestructive
      title={t('courier.problems.cancel.title')}
      message={t('courier.cancel.message')}
      reasons={[t(order.weighedAt ? 'courier.cancel.reasons.unanswered' : 'courier.cancel.reasons.absent')]}
      confirmLabel={t('courier.cancel.confirm')}
      onConfirm={(reason) => mutate(reason, { onSuccess: () => triggerHaptic('success') })}
      onClose={onClose}
      isPending={isPending}
      error={error}
    />
  );
}

export function ReturnUnpaidSheet({ order, onClose }: JobSheetProps) {
  const { t } = useTranslation();
  const { mutate, isPending, error } = useReturnUnpaidBag(order.id);
  return (
    <ConfirmSheet
      isVisible
      isDestructive
      title={t('courier.problems.return_unpaid.title')}
      message={t('courier.returnUnpaid.message', { customer: getFirstName(order.customer.name) })}
      confirmLabel={t('courier.returnUnpaid.confirm')}
      onConfirm={() => mutate(undefined, { onSuccess: () => triggerHaptic('success') })}
      onClose={onClose}
      isPending={isPending}
      error={error}
    />
  );
}

export function FailedDeliverySheet({ order, onClose }: JobSheetProps) {
  const { t } = useTranslation();
  const { mutate, isPending, error } = useRecordFailedDelivery(order.id);

  function handleSuccess(): void {
    triggerHaptic('success');
    onClose();
  }

  return (
    <ReasonSheet
      isVisible
      title={t('courier.problems.record_failed_delivery.title')}
      message={t('courier.failedDelivery.message')}
      reasons={Object.values(t('courier.failedDelivery.reasons', { returnObjects: true }))}
      confirmLabel={t('courier.failedDelivery.confirm')}
      onConfirm={(reason) => mutate(reason, { onSuccess: handleSuccess })}
      onClose={onClose}
      isPending={isPending}
      error={error}
    />
  );
}
