import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipGroup, EmptyState, GroupedRowsSkeleton, PagedList, Screen, StackHeader } from '../../../components';
import { useFormat } from '../../../hooks/useFormat';
import { useAuditLog } from '../../../queries/reports';
import type { AuditEntryResponse } from '../../../services/api/generated';
import { joinDetails } from '../../../utils/joinDetails';
import { LogRow } from '../LogRow';
import { useEmptyLogAction } from '../useEmptyLogAction';
import { AUDIT_GROUPS, getActionIcon, listGroupActions, TONE_BY_ACTION, type AuditGroup } from './auditGroups';

function useOpenSubject({ orderId, userId }: AuditEntryResponse): (() => void) | undefined {
  const { navigate } = useNavigation();
  if (orderId) return () => navigate('OrderDetail', { orderId });
  return userId ? () => navigate('Person', { userId }) : undefined;
}

function AuditRow({ entry }: { entry: AuditEntryResponse }) {
  const { t } = useTranslation();
  const { formatRupiah, formatTime } = useFormat();
  return (
    <LogRow
      icon={getActionIcon(entry.action)}
      tone={TONE_BY_ACTION[entry.action]}
      title={t(`operator.reports.audit.actions.${entry.action}`)}
      subject={joinDetails(entry.userName, entry.orderCode, entry.amount !== null && formatRupiah(entry.amount))}
      byline={t('operator.reports.audit.byOperator', { name: entry.operatorName, time: formatTime(entry.createdAt) })}
      note={entry.note}
      onPress={useOpenSubject(entry)}
    />
  );
}

export function AuditLogScreen() {
  const { t } = useTranslation();
  const { formatDay } = useFormat();
  const [group, setGroup] = useState<AuditGroup>();
  const emptyAction = useEmptyLogAction(group !== undefined, () => setGroup(undefined));
  const options = [undefined, ...AUDIT_GROUPS].map((value) => ({
    value,
    label: t(value ? `operator.reports.audit.groups.${value}` : 'common.all'),
  }));
  return (
    <Screen header={<StackHeader title={t('operator.reports.audit.title')} />}>
      <PagedList
        variant="rows"
        skeleton={<GroupedRowsSkeleton />}
        query={useAuditLog(group && listGroupActions(group))}
        header={
          <ChipGroup label={t('operator.reports.audit.filter')} options={options} value={group} onChange={setGroup} />
        }
        getGroupLabel={(entry) => formatDay(entry.createdAt)}
        renderItem={(entry) => <AuditRow entry={entry} />}
        empty={
          <EmptyState
            illustration="search"
            title={t('operator.reports.audit.emptyTitle')}
            message={t('operator.reports.audit.emptyMessage')}
            action={emptyAction}
          />
        }
      />
    </Screen>
  );
}
