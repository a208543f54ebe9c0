import { useTranslation } from 'react-i18next';

import { Badge, Button, Card, Footnote, KeyValueRow, ListRow, Row, ServiceTile, Text } from '../../../components';
import { useIsNarrowWindow } from '../../../components/primitives/useIsNarrowWindow';
import { useFormat } from '../../../hooks/useFormat';
import type { DecisionName } from '../../../queries/queue';
import type { QueueItemResponse } from '../../../services/api/generated';
import { joinDetails } from '../../../utils/joinDetails';
import { CaseSummary } from './CaseSummary';
import { DecisionButtons } from './DecisionButtons';
import { useQueueItem } from './useQueueItem';

type QueueCardProps = { item: QueueItemResponse; onSelectDecision: (name: DecisionName) => void };

function CardBody({ item, onSelectDecision }: QueueCardProps) {
  const { t } = useTranslation();
  const { formatRupiah, formatPhone } = useFormat();
  const isNarrowWindow = useIsNarrowWindow();
  const { icon, openSubject } = useQueueItem(item);
  const { complaint, transfer, order, user } = item;

  if (complaint) return <CaseSummary complaint={complaint} onOpen={openSubject} />;
  if (order) {
    return (
      <>
        <ListRow
          leading={<ServiceTile kind={order.serviceKind} />}
          title={order.overdueReason ? t(`operator.overdueReasons.${order.overdueReason}`) : user.name}
          subtitle={joinDetails(order.code, order.shopName, order.courierName)}
          subtitleLines={2}
        />
        <Button variant="primary" size="small" label={t('operator.queue.openOrder')} onPress={openSubject} />
      </>
    );
  }
  if (transfer) {
    return (
      <>
        <ListRow
          icon={icon}
          title={user.name}
          titleLines={2}
          subtitle={transfer.bankName}
          trailing={<Text variant="strong">{formatRupiah(transfer.amount)}</Text>}
          onPress={openSubject}
          hasChevron={!isNarrowWindow}
        />
        <KeyValueRow label={t('wallet.transaction.reference')} value={transfer.reference} />
        {transfer.receiptPhotoUrl !== null && <Footnote icon="attach" message={t('operator.queue.hasReceipt')} />}
        <DecisionButtons
          kind={transfer.type === 'topup' ? 'topup' : 'withdrawal'}
          size="small"
          onSelect={onSelectDecision}
        />
      </>
    );
  }
  return (
    <>
      <ListRow
        icon={icon}
        title={user.name}
        titleLines={2}
        subtitle={joinDetails(user.vehiclePlate, user.phone && formatPhone(user.phone))}
        onPress={openSubject}
      />
      <DecisionButtons kind="application" size="small" onSelect={onSelectDecision} />
    </>
  );
}

export function QueueCard({ item, onSelectDecision }: QueueCardProps) {
  const { t } = useTranslation();
  const { formatDurationFromNow } = useFormat();
  const { label, tone } = useQueueItem(item);
  const expiresAt = item.transfer?.expiresAt;
  return (
    <Card gap="sm" accessibilityLabel={`${label}, ${item.order?.code ?? item.user.name}`}>
      <Row justify="space-between" isWrapping>
        <Badge tone={tone} label={label} />
        <Text variant="caption" color="textMuted">
          {expiresAt
            ? t('operator.queue.expiresIn', { duration: formatDurationFromNow(expiresAt) })
            : t('operator.queue.waiting', { duration: formatDurationFromNow(item.createdAt) })}
        </Text>
      </Row>
      <CardBody item={item} onSelectDecision={onSelectDecision} />
    </Card>
  );
}
