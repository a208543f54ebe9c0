import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  ButtonRow,
  Card,
  Countdown,
  Footer,
  IconRowsSkeleton,
  KeyValueRow,
  KeyValueRowsSkeleton,
  ListRow,
  QueryView,
  Screen,
  SectionLabel,
  SectionLabelSkeleton,
  StackHeader,
  StatusSkeleton,
  SuccessIllustration,
} from '../../../components';
import { StatusBody } from '../../../components/feedback/StatusBody';
import { useOrderText } from '../../../components/orders/useOrderText';
import { useServiceText } from '../../../components/partners/useServiceText';
import { useFormat } from '../../../hooks/useFormat';
import type { ScreenProps } from '../../../navigation/types';
import { useOrder } from '../../../queries/orders';
import type { OrderSummary } from '../../../services/api/generated';
import { joinDetails } from '../../../utils/joinDetails';

const ILLUSTRATION_SIZE = 112;

function ConfirmationSkeleton() {
  return (
    <>
      <StatusSkeleton illustrationSize={ILLUSTRATION_SIZE} />
      <Card>
        <KeyValueRowsSkeleton count={3} />
      </Card>
      <SectionLabelSkeleton />
      <IconRowsSkeleton count={3} />
    </>
  );
}

function Confirmation({ order }: { order: OrderSummary }) {
  const { t } = useTranslation();
  const { formatRupiah, formatSlot } = useFormat();
  const { formatOrderQuantity, formatService } = useOrderText();
  const { formatTurnaround } = useServiceText();
  return (
    <StatusBody
      illustration={<SuccessIllustration width={ILLUSTRATION_SIZE} />}
      title={t('booking.confirmation.title')}
      message={t('booking.confirmation.message', { name: order.partner.name })}
    >
      <Card gap="sm">
        <KeyValueRow
          label={t('booking.compare.service')}
          value={joinDetails(formatService(order), formatOrderQuantity(order))}
        />
        <KeyValueRow label={t('orders.steps.pickup')} value={formatSlot(order.slotStart)} />
        <KeyValueRow label={t('orders.price.estimatedTotal')} value={formatRupiah(order.total)} />
      </Card>
      <SectionLabel title={t('booking.confirmation.nextSteps')} />
      <Card isDivided>
        <ListRow
          icon="storefront-outline"
          tone="warning"
          title={t('booking.confirmation.answerTitle')}
          subtitle={t('booking.confirmation.answerMessage')}
          trailing={order.acceptBy && <Countdown deadline={order.acceptBy} />}
        />
        <ListRow
          icon="scale-outline"
          title={t(`booking.load.hints.${order.unit}`)}
          subtitle={t('booking.confirmation.weighMessage')}
        />
        <ListRow
          icon="sparkles-outline"
          title={t('booking.confirmation.returnTitle')}
          subtitle={t('booking.confirmation.returnMessage', { duration: formatTurnaround(order) })}
        />
      </Card>
    </StatusBody>
  );
}

export function OrderConfirmationScreen({ navigation, route }: ScreenProps<'OrderConfirmation'>) {
  const { t } = useTranslation();
  const { orderId } = route.params;
  const query = useOrder(orderId);
  const isFocused = useIsFocused();
  const isAnswered = query.data !== undefined && query.data.status !== 'requested';

  useEffect(() => {
    if (isAnswered && isFocused) navigation.replace('OrderDetail', { orderId });
  }, [isAnswered, isFocused, navigation, orderId]);

  return (
    <Screen header={<StackHeader title={t('booking.confirmation.header')} subtitle={query.data?.code} />}>
      <QueryView query={query} skeleton={<ConfirmationSkeleton />}>
        {(order) => <Confirmation order={order} />}
      </QueryView>
      <Footer>
        <ButtonRow>
          <Button
            variant="outline"
            label={t('booking.confirmation.backHome')}
            onPress={() => navigation.popTo('Tabs', { screen: 'Home' })}
          />
          <Button
            label={t('booking.confirmation.track')}
            onPress={() => navigation.replace('OrderDetail', { orderId })}
          />
        </ButtonRow>
      </Footer>
    </Screen>
  );
}
