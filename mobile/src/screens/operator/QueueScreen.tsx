import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, IconButton, PagedList, Screen, SearchField } from '../../components';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { invalidateTags } from '../../queries/queryClient';
import { useQueue, useQueueCounts } from '../../queries/queue';
import type { QueueKind } from '../../services/api/generated';
import { OperatorHeader } from './OperatorHeader';
import { DecisionSheet, type PendingDecision } from './queue/DecisionSheet';
import { KindFilter } from './queue/KindFilter';
import { QueueCard } from './queue/QueueCard';
import { QueueCardsSkeleton } from './queue/queueSkeletons';
import { SearchResults } from './search/SearchResults';

export function QueueScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [searchText, setSearchText] = useState('');
  const [kind, setKind] = useState<QueueKind>();
  const [decision, setDecision] = useState<PendingDecision | null>(null);
  const searchQuery = useDebouncedValue(searchText.trim());
  const queueQuery = useQueue(kind);
  const counts = useQueueCounts().data;
  const historyAction = { label: t('operator.history.title'), onPress: () => navigation.navigate('QueueHistory') };

  const header = (
    <OperatorHeader
      title={t('app.tabs.Queue')}
      action={<IconButton variant="header" icon="time-outline" {...historyAction} />}
    >
      <SearchField label={t('operator.search.label')} value={searchText} onChangeText={setSearchText} />
    </OperatorHeader>
  );
  return (
    <Screen header={header}>
      {searchQuery ? (
        <SearchResults query={searchQuery} onClear={() => setSearchText('')} />
      ) : (
        <PagedList
          query={queueQuery}
          skeleton={<QueueCardsSkeleton />}
          onRefresh={() => invalidateTags('queue')}
          header={<KindFilter value={kind} onChange={setKind} counts={counts} />}
          renderItem={(item) => (
            <QueueCard
              item={item}
              onSelectDecision={(name) =>
                setDecision({ name, subjectId: item.id, userName: item.user.name, transfer: item.transfer })
              }
            />
          )}
          empty={
            <EmptyState
              illustration="queueClear"
              title={t('operator.queue.emptyTitle')}
              message={t(kind ? 'operator.queue.emptyKindMessage' : 'operator.queue.emptyMessage')}
              action={kind ? { label: t('common.seeAll'), onPress: () => setKind(undefined) } : historyAction}
            />
          }
        />
      )}
      {decision && <DecisionSheet decision={decision} onClose={() => setDecision(null)} />}
    </Screen>
  );
}
