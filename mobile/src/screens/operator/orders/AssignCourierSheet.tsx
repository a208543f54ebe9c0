import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet, showSuccessToast } from '../../../components';
import { useAssignCourier } from '../../../queries/operatorOrders';
import type { AssignableCourier, OrderSummary } from '../../../services/api/generated';

type AssignCourierSheetProps = { order: OrderSummary; courier: AssignableCourier; onClose: () => void };

/** Open while mounted. Returns to the previous screen after the assignment. */
export function AssignCourierSheet({ order, courier, onClose }: AssignCourierSheetProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const assignment = useAssignCourier(order.id);

  function handleSuccess(): void {
    onClose();
    showSuccessToast(t('operator.couriers.done'));
    navigation.goBack();
  }

  return (
    <ConfirmSheet
      isVisible
      onClose={onClose}
      title={t('operator.couriers.confirmTitle', { name: courier.name })}
      message={
        order.courier
          ? t('operator.couriers.replaceMessage', { name: order.courier.name })
          : t('operator.couriers.confirmMessage', { code: order.code })
      }
      confirmLabel={t('operator.couriers.confirm')}
      onConfirm={() => assignment.mutate(courier.id, { onSuccess: handleSuccess })}
      isPending={assignment.isPending}
      error={assignment.error}
    />
  );
}
