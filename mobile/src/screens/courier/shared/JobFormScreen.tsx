import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, type ComponentType, type ReactNode } from 'react';

import { FooterSkeleton, QueryView, Screen, StackHeader, triggerHaptic } from '../../../components';
import { ChatButton } from '../../../components/chat/ChatButton';
import { useOrderText } from '../../../components/orders/useOrderText';
import type { ScreenProps } from '../../../navigation/types';
import type { OrderAction, OrderSummary } from '../../../services/api/generated';
import { deleteJobDraft } from '../../../store/jobDrafts';
import { joinDetails } from '../../../utils/joinDetails';
import { useJob } from './useJob';

export type JobFormProps = { order: OrderSummary; onSuccess: () => void };

type JobFormScreenProps = {
  orderId: string;
  action: OrderAction;
  title: string;
  skeleton: ReactNode;
  Form: ComponentType<JobFormProps>;
};

/** Shows `Form` until it succeeds or `action` is no longer allowed, then returns to the job screen, which says why. */
export function JobFormScreen({ orderId, action, title, skeleton, Form }: JobFormScreenProps) {
  const navigation = useNavigation<ScreenProps<'Weigh' | 'Deliver'>['navigation']>();
  const isFocused = useIsFocused();
  const { formatService } = useOrderText();
  const { query, isReassigned } = useJob(orderId);
  const order = query.data;
  const isUnavailable = isReassigned || order?.allowedActions.includes(action) === false;

  const closeForm = useCallback(() => {
    deleteJobDraft(orderId);
    navigation.popTo('OrderDetail', { orderId });
  }, [navigation, orderId]);

  useEffect(() => {
    if (isUnavailable && isFocused) closeForm();
  }, [isUnavailable, isFocused, closeForm]);

  function handleSuccess(): void {
    triggerHaptic('success');
    closeForm();
  }

  const header = (
    <StackHeader
      title={title}
      subtitle={order && joinDetails(order.code, formatService(order))}
      trailing={
        order && (
          <ChatButton
            variant="header"
            orderId={orderId}
            recipientId={order.customer.id}
            recipientName={order.customer.name}
          />
        )
      }
    />
  );

  return (
    <Screen header={header}>
      <QueryView query={query} skeleton={skeleton} footerSkeleton={<FooterSkeleton />}>
        {(loadedOrder) => <Form key={orderId} order={loadedOrder} onSuccess={handleSuccess} />}
      </QueryView>
    </Screen>
  );
}
