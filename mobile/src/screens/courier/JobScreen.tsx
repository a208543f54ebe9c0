import { useTranslation } from 'react-i18next';

import { Button, Footer, Screen, ScrollBody, StackHeader } from '../../components';
import { ChatButton } from '../../components/chat/ChatButton';
import { ScreenFallback } from '../../components/data/ScreenFallback';
import { getAddressPoint } from '../../components/orders/getAddressPoint';
import type { ScreenProps } from '../../navigation/types';
import { useCurrentUser } from '../../queries/session';
import { ActiveJob } from './job/ActiveJob';
import { EndedJob, ReassignedJob } from './job/EndedJob';
import { JobSkeleton } from './job/JobSkeleton';
import { useJob } from './shared/useJob';

export function JobScreen({ navigation, route }: ScreenProps<'OrderDetail'>) {
  const { t } = useTranslation();
  const { status: accountStatus } = useCurrentUser();
  const { query, isReassigned } = useJob(route.params.orderId);
  const order = isReassigned ? undefined : query.data;
  const homePoint = order && getAddressPoint(order.address);

  if (order?.leg && homePoint) {
    // A notification can change `orderId` on the mounted route; the key discards the previous job's sheet state.
    return <ActiveJob key={order.id} order={order} leg={order.leg} homePoint={homePoint} query={query} />;
  }
  if (!order && !isReassigned) {
    return <ScreenFallback title={t('courier.job.title')} query={query} skeleton={<JobSkeleton />} />;
  }

  const chatButton = order && <ChatButton variant="header" orderId={order.id} />;

  return (
    <Screen header={<StackHeader title={order?.code ?? t('courier.job.title')} trailing={chatButton} />}>
      <ScrollBody>{order ? <EndedJob order={order} /> : <ReassignedJob />}</ScrollBody>
      {accountStatus === 'active' && (
        <Footer>
          <Button label={t('courier.outcomes.next')} onPress={() => navigation.popTo('Tabs', { screen: 'Jobs' })} />
        </Footer>
      )}
    </Screen>
  );
}
