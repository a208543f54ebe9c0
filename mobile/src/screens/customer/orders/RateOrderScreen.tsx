import { useTranslation } from 'react-i18next';

import {
  Button,
  Column,
  EmptyState,
  Footer,
  FooterSkeleton,
  QueryView,
  Screen,
  ScrollBody,
  StackHeader,
  Stars,
  SuccessIllustration,
  Text,
  useAnnouncement,
} from '../../../components';
import type { ScreenProps } from '../../../navigation/types';
import { useOrder } from '../../../queries/orders';
import type { OrderSummary } from '../../../services/api/generated';
import { RatingForm } from './RatingForm';
import { RatingSkeleton } from './RatingSkeleton';

function RatingConfirmation({ stars, onClose }: { stars: number; onClose: () => void }) {
  const { t } = useTranslation();
  useAnnouncement(t('orders.rate.thanksTitle'));
  return (
    <>
      <ScrollBody>
        <Column align="center" justify="center" gap="md" style={{ flexGrow: 1 }}>
          <SuccessIllustration />
          <Text role="heading" variant="title" align="center">
            {t('orders.rate.thanksTitle')}
          </Text>
          <Stars rating={stars} size={28} />
          <Text color="textMuted" align="center">
            {t('orders.rate.thanksMessage')}
          </Text>
        </Column>
      </ScrollBody>
      <Footer>
        <Button label={t('common.done')} onPress={onClose} />
      </Footer>
    </>
  );
}

function RatingContent({ order, onClose }: { order: OrderSummary; onClose: () => void }) {
  const { t } = useTranslation();
  if (order.reviewStars !== null) return <RatingConfirmation stars={order.reviewStars} onClose={onClose} />;
  if (order.allowedActions.includes('review')) return <RatingForm order={order} />;
  return (
    <ScrollBody>
      <EmptyState
        illustration="reviews"
        title={t('orders.rate.unavailableTitle')}
        message={t('orders.rate.unavailableMessage')}
        action={{ label: t('common.goBack'), onPress: onClose }}
      />
    </ScrollBody>
  );
}

export function RateOrderScreen({ navigation, route }: ScreenProps<'RateOrder'>) {
  const { t } = useTranslation();
  const query = useOrder(route.params.orderId);
  return (
    <Screen header={<StackHeader title={t('orders.rate.title')} subtitle={query.data?.code} />}>
      <QueryView query={query} skeleton={<RatingSkeleton />} footerSkeleton={<FooterSkeleton />}>
        {(order) => <RatingContent order={order} onClose={navigation.goBack} />}
      </QueryView>
    </Screen>
  );
}
