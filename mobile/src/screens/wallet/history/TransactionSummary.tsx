import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  Badge,
  Button,
  Card,
  Column,
  CopyRow,
  Divider,
  Footer,
  IconCircle,
  KeyValueRow,
  ListRow,
  Notice,
  Row,
  ScrollBody,
  ServiceTile,
  Text,
} from '../../../components';
import { useFormat } from '../../../hooks/useFormat';
import { invalidateTags } from '../../../queries/queryClient';
import type { TransactionResponse } from '../../../services/api/generated';
import { BankAccountRows } from '../shared/BankAccountRows';
import { getAmountColor, ICON_BY_TYPE, TONE_BY_STATE } from './transactionStyle';
import { useTransactionText } from './useTransactionText';

function getNoticeKey({ type, state, method, isLateCredit }: TransactionResponse) {
  if (state === 'done') return isLateCredit ? 'lateCreditNotice' : null;
  if (state === 'pending') return type === 'withdrawal' ? 'heldForWithdrawal' : 'heldForPayment';
  if (type !== 'topup') return 'returnedToBalance';
  return method === 'bank_transfer' ? 'transferNotCredited' : 'chargeNotCredited';
}

export function TransactionSummary({ transaction }: { transaction: TransactionResponse }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDayTime } = useFormat();
  const text = useTransactionText(transaction);
  const { type, state, order, note, amount } = transaction;
  const noticeKey = getNoticeKey(transaction);
  const supportAction = { label: t('common.contactSupport'), onPress: () => navigation.navigate('Help') };

  return (
    <>
      <ScrollBody onRefresh={() => invalidateTags('wallet')}>
        <Card padding="xl">
          <Column align="center" gap="sm">
            <IconCircle name={ICON_BY_TYPE[type]} size={56} />
            <Text role="heading" variant="strong" align="center">
              {text.title}
            </Text>
            <Text variant="display" color={getAmountColor(transaction)} numberOfLines={1} adjustsFontSizeToFit>
              {text.amount}
            </Text>
            <Row>
              <Badge label={text.state} tone={TONE_BY_STATE[state]} />
            </Row>
          </Column>
        </Card>
        {note ? <Notice icon="chatbubble-ellipses" title={t('wallet.transaction.supportNote')} message={note} /> : null}
        {noticeKey && (
          <Notice
            message={t(`wallet.transaction.${noticeKey}`)}
            action={noticeKey === 'transferNotCredited' ? supportAction : undefined}
          />
        )}
        <Card>
          <KeyValueRow label={t('wallet.transaction.date')} value={formatDayTime(transaction.createdAt)} />
          <KeyValueRow label={t('wallet.transaction.method')} value={t(`wallet.methods.${transaction.method}`)} />
          <BankAccountRows {...transaction} />
          <Divider />
          <CopyRow label={t('wallet.transaction.reference')} value={transaction.reference} />
        </Card>
        {order && (
          <Card>
            <ListRow
              leading={<ServiceTile kind={order.serviceKind} />}
              title={t('wallet.transaction.viewOrder', { code: order.code })}
              subtitle={text.source}
              onPress={() => navigation.navigate('OrderDetail', { orderId: order.id })}
            />
          </Card>
        )}
      </ScrollBody>
      {type === 'topup' && state === 'rejected' && (
        <Footer>
          <Button
            label={t('wallet.transaction.topUpAgain')}
            onPress={() => navigation.dispatch(StackActions.replace('TopUp', { amount }))}
          />
        </Footer>
      )}
    </>
  );
}
