import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  ChipGroup,
  Divider,
  EmptyState,
  PagedList,
  Screen,
  SectionLabelSkeleton,
  SkeletonList,
  SkeletonRow,
  type ButtonAction,
  type ChipOption,
} from '../../components';
import { useFormat } from '../../hooks/useFormat';
import { useActiveJobs, useFinishedJobs } from '../../queries/jobs';
import { ActiveJobCard } from './active/ActiveJobCard';
import { FinishedJobRow } from './active/FinishedJobRow';
import { CourierHeader } from './CourierHeader';
import { JobCardsSkeleton } from './shared/JobCardsSkeleton';

type JobFilter = 'active' | 'finished';
type JobListProps = { header: ReactNode; emptyAction: ButtonAction };

function ActiveJobList({ header, emptyAction }: JobListProps) {
  const { t } = useTranslation();
  return (
    <PagedList
      query={useActiveJobs()}
      skeleton={
        <JobCardsSkeleton
          footer={
            <>
              <Divider />
              <SkeletonRow trailing={null} />
            </>
          }
        />
      }
      header={header}
      empty={
        <EmptyState
          illustration="jobs"
          title={t('courier.active.emptyTitle')}
          message={t('courier.active.emptyMessage')}
          action={emptyAction}
        />
      }
      renderItem={(order) => order.leg && <ActiveJobCard order={order} leg={order.leg} />}
    />
  );
}

function FinishedJobList({ header, emptyAction }: JobListProps) {
  const { t } = useTranslation();
  const { formatDay } = useFormat();
  return (
    <PagedList
      query={useFinishedJobs()}
      variant="rows"
      skeleton={
        <>
          <SectionLabelSkeleton />
          <SkeletonList variant="rows" count={6} />
        </>
      }
      header={header}
      empty={
        <EmptyState
          illustration="orders"
          title={t('courier.active.finishedEmptyTitle')}
          message={t('courier.active.finishedEmptyMessage')}
          action={emptyAction}
        />
      }
      getGroupLabel={(order) =>
        t('courier.active.bookedOn', { day: formatDay(order.createdAt, { isMidSentence: true }) })
      }
      renderItem={(order) => <FinishedJobRow order={order} />}
    />
  );
}

export function ActiveJobsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [filter, setFilter] = useState<JobFilter>('active');
  const JobList = filter === 'active' ? ActiveJobList : FinishedJobList;
  const options: ChipOption<JobFilter>[] = [
    { value: 'active', label: t('courier.active.inProgress') },
    { value: 'finished', label: t('courier.active.finished') },
  ];

  return (
    <Screen header={<CourierHeader title={t('courier.active.title')} />}>
      <JobList
        header={<ChipGroup label={t('courier.active.filter')} options={options} value={filter} onChange={setFilter} />}
        emptyAction={{ label: t('courier.findJobs'), onPress: () => navigation.navigate('Tabs', { screen: 'Jobs' }) }}
      />
    </Screen>
  );
}
