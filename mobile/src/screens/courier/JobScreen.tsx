import { useTranslation } from 'react-i18next';

import { Button, Footer, Screen, ScrollBody, Skeleton, SkeletonCard, StackHeader } from '../../components';
import { ChatButton } from '../../components/chat/ChatButton';
import { QueryFallback } from '../../components/data/QueryFallback';
import { getAddressPoint } from '../../components/orders/getAddressPoint';
import { radii } from '../../constants/theme';
import type { ScreenProps } from '../../navigation/types';
import { useCurrentUser } from '../../queries/session';
import { ActiveJob } from './job/ActiveJob';
import { EndedJob, ReassignedJob } from './job/EndedJob';
import { useJob } from './shared/useJob';

function JobSkeleton() {
  return (
    <>
      <Skeleton height={180} radius={radii.card} />
      <SkeletonCard lineCount={2} hasButton />
      <SkeletonCard lineCount={2} />
    </>
  );
}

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

  const hasEnded = isReassigned || order !== undefined;
  const chatButton = order && <ChatButton variant="header" orderId={order.id} />;

  return (
    <Screen header={<StackHeader title={order?.code ?? t('courier.job.title')} trailing={chatButton} />}>
      <ScrollBody>
        {order && <EndedJob order={order} />}
        {isReassigned && <ReassignedJob />}
        {!hasEnded && <QueryFallback query={query} skeleton={<JobSkeleton />} />}
      </ScrollBody>
      {hasEnded && accountStatus === 'active' && (
        <Footer>
          <Button label={t('courier.outcomes.next')} onPress={() => navigation.popTo('Tabs', { screen: 'Jobs' })} />
        </Footer>
      )}
    </Screen>
  );
}
