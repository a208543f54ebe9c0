import { useTranslation } from 'react-i18next';

import { FooterSkeleton, QueryView, Screen, StackHeader } from '../../components';
import type { ScreenProps } from '../../navigation/types';
import { useOrder } from '../../queries/orders';
import { useCurrentUser } from '../../queries/session';
import { joinDetails } from '../../utils/joinDetails';
import { ComplaintForm } from './ComplaintForm';
import { ComplaintFormSkeleton } from './ComplaintFormSkeleton';

/** Files a customer's complaint or claim, or a partner's or courier's problem report. */
export function NewComplaintScreen({ route }: ScreenProps<'NewComplaint'> | ScreenProps<'ReportProblem'>) {
  const { t } = useTranslation();
  const orderQuery = useOrder(route.params.orderId);
  const { role } = useCurrentUser();
  const counterparty = role === 'partner' ? orderQuery.data?.customer : orderQuery.data?.partner;
  const subtitle = joinDetails(orderQuery.data?.code, counterparty?.name);
  const title = t(role === 'customer' ? 'complaints.form.customerTitle' : 'complaints.form.title');
  return (
    <Screen header={<StackHeader title={title} subtitle={subtitle} />}>
      <QueryView query={orderQuery} skeleton={<ComplaintFormSkeleton />} footerSkeleton={<FooterSkeleton />}>
        {(order) => <ComplaintForm order={order} />}
      </QueryView>
    </Screen>
  );
}
