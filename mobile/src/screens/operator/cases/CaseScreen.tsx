import { useTranslation } from 'react-i18next';

import { Card, FooterSkeleton, KeyValueRow, QueryView, Screen, ScrollBody, StackHeader } from '../../../components';
import { ComplaintContent } from '../../../components/complaints/ComplaintContent';
import { ComplaintStatusBadge } from '../../../components/complaints/ComplaintStatusBadge';
import { useFormat } from '../../../hooks/useFormat';
import type { ScreenProps } from '../../../navigation/types';
import { invalidateTags } from '../../../queries/queryClient';
import { useCase } from '../../../queries/queue';
import type { CaseResponse } from '../../../services/api/generated';
import { PartyRow } from '../PartyRow';
import { CaseActions } from './CaseActions';
import { CaseEvidence } from './CaseEvidence';
import { CaseSkeleton } from './caseSkeletons';
import { CaseStatusNotice } from './CaseStatusNotice';

function SubmissionCard({ complaint }: { complaint: CaseResponse }) {
  const { t } = useTranslation();
  const { formatRupiah } = useFormat();
  const { kind, isClaim, payout, maxAmount, decidedAt } = complaint;
  return (
    <Card isDivided>
      <PartyRow party={complaint.author} />
      <ComplaintContent complaint={complaint} />
      {!decidedAt && kind !== 'problem_report' && (
        <KeyValueRow label={t(`operator.cases.limits.${kind}`)} value={formatRupiah(maxAmount)} />
      )}
      {payout !== null && (
        <KeyValueRow
          label={t(isClaim ? 'complaints.payout' : 'complaints.refund')}
          value={formatRupiah(payout)}
          valueColor="success"
        />
      )}
    </Card>
  );
}

export function CaseScreen({ route }: ScreenProps<'Case'>) {
  const { t } = useTranslation();
  const { formatDayTime } = useFormat();
  const query = useCase(route.params.caseId);
  const header = (
    <StackHeader
      title={t(query.data ? `complaints.kinds.${query.data.kind}` : 'operator.cases.title')}
      subtitle={query.data && formatDayTime(query.data.createdAt)}
      trailing={query.data && <ComplaintStatusBadge status={query.data.status} isOnHeader />}
    />
  );
  return (
    <Screen header={header}>
      <QueryView query={query} skeleton={<CaseSkeleton />} footerSkeleton={<FooterSkeleton buttonCount={2} />}>
        {(complaint) => (
          <>
            <ScrollBody onRefresh={() => invalidateTags('queue', 'orders', 'chat')}>
              <CaseStatusNotice complaint={complaint} />
              <SubmissionCard complaint={complaint} />
              <CaseEvidence caseId={complaint.id} orderId={complaint.orderId} />
            </ScrollBody>
            <CaseActions complaint={complaint} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
