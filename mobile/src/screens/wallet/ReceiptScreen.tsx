import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Card,
  Column,
  EmptyState,
  Footer,
  FooterSkeleton,
  KeyValueRow,
  Logo,
  QueryView,
  Row,
  Screen,
  ScrollBody,
  showErrorToast,
  StackHeader,
  Text,
} from '../../components';
import { PaymentBadge } from '../../components/orders/PaymentBadge';
import type { ScreenProps } from '../../navigation/types';
import { useOrder, type Order } from '../../queries/orders';
import { useAdapters } from '../../services/adapters/AdaptersContext';
import { joinDetails } from '../../utils/joinDetails';
import { ReceiptSkeleton } from './receipt/ReceiptSkeleton';
import { renderReceiptHtml } from './receipt/renderReceiptHtml';
import { useReceipt } from './receipt/useReceipt';

function Receipt({ order }: { order: Order }) {
  const { t } = useTranslation();
  const { sharePdf } = useAdapters();
  const { sections, totalRow } = useReceipt(order);
  const shareReceipt = useMutation({
    mutationFn() {
      const title = joinDetails(t('common.appName'), t('wallet.receipt.title'));
      const html = renderReceiptHtml({ title, sections, footer: t('wallet.receipt.thanks') });
      return sharePdf({ fileName: `Lipat-${order.code}.pdf`, html });
    },
    onError: () => showErrorToast(t('wallet.receipt.shareFailed')),
    meta: { skipErrorToast: true },
  });

  return (
    <>
      <ScrollBody>
        <Card isDivided gap="lg" padding="lg">
          <Column align="center" gap="sm">
            <Logo size={48} />
            <Text variant="display" numberOfLines={1} adjustsFontSizeToFit>
              {totalRow.value}
            </Text>
            <Row>
              <PaymentBadge state={order.payment.state} />
            </Row>
          </Column>
          {sections.map((rows, index) => (
            <Column key={index} gap="sm">
              {rows.map((row) => (
                <KeyValueRow key={row.label} {...row} />
              ))}
            </Column>
          ))}
        </Card>
        <Text variant="caption" color="textMuted" align="center">
          {t('wallet.receipt.thanks')}
        </Text>
      </ScrollBody>
      <Footer>
        <Button
          icon="share-outline"
          label={t('wallet.receipt.share')}
          onPress={() => shareReceipt.mutate()}
          isPending={shareReceipt.isPending}
        />
      </Footer>
    </>
  );
}

export function ReceiptScreen({ navigation, route }: ScreenProps<'Receipt'>) {
  const { t } = useTranslation();
  const query = useOrder(route.params.orderId);
  return (
    <Screen header={<StackHeader title={t('wallet.receipt.title')} />}>
      <QueryView query={query} skeleton={<ReceiptSkeleton />} footerSkeleton={<FooterSkeleton />}>
        {(order) =>
          order.payment.paidAt ? (
            <Receipt order={order} />
          ) : (
            <ScrollBody>
              <EmptyState
                illustration="orders"
                title={t('wallet.receipt.unpaidTitle')}
                message={t('wallet.receipt.unpaidMessage')}
                action={{ label: t('common.goBack'), onPress: navigation.goBack }}
              />
            </ScrollBody>
          )
        }
      </QueryView>
    </Screen>
  );
}
