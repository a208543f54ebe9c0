import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, GroupedRowsSkeleton, PagedList, Screen, StackHeader } from '../../../components';
import { useFormat } from '../../../hooks/useFormat';
import { useQueueHistory } from '../../../queries/queue';
import type { QueueDecision, QueueItemResponse, QueueKind } from '../../../services/api/generated';
import { joinDetails } from '../../../utils/joinDetails';
import { LogRow } from '../LogRow';
import { useEmptyLogAction } from '../useEmptyLogAction';
import { KindFilter } from './KindFilter';
import { useOutcome } from './useOutcome';
import { useQueueItem } from './useQueueItem';

function HistoryRow({ item, decision }: { item: QueueItemResponse; decision: QueueDecision }) {
  const { formatRupiah, formatTime } = useFormat();
  const { icon, label, openSubject } = useQueueItem(item);
  const { summary, tone } = useOutcome(decision, item.kind);
  const amount = item.transfer?.amount ?? item.complaint?.payout;
  return (
    <LogRow
      icon={icon}
      tone={tone}
      title={label}
      subject={joinDetails(item.user.name, item.order?.code, amount ? formatRupiah(amount) : null)}
      byline={joinDetails(summary, formatTime(decision.decidedAt))}
      note={decision.note}
      onPress={openSubject}
    />
  );
}

export function QueueHistoryScreen() {
  const { t } = useTranslation();
  const { formatDay } = useFormat();
  const [kind, setKind] = useState<QueueKind>();
  const emptyAction = useEmptyLogAction(kind !== undefined, () => setKind(undefined));
  return (
    <Screen header={<StackHeader title={t('operator.history.title')} />}>
      <PagedList
        variant="rows"
        skeleton={<GroupedRowsSkeleton />}
        query={useQueueHistory(kind)}
        header={<KindFilter value={kind} onChange={setKind} />}
        getItemKey={(item) => item.entryId}
        getGroupLabel={(item) => formatDay(item.decision?.decidedAt ?? item.createdAt)}
        renderItem={(item) => item.decision && <HistoryRow item={item} decision={item.decision} />}
        empty={
          <EmptyState
            illustration="queueClear"
            title={t('operator.history.emptyTitle')}
            message={t('operator.history.emptyMessage')}
            action={emptyAction}
          />
        }
      />
    </Screen>
  );
}
