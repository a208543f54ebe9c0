import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components';
import { useFormat } from '../../../hooks/useFormat';
import { useOpenCase } from '../../../queries/queue';
import { useCurrentUser } from '../../../queries/session';
import type { CaseResponse } from '../../../services/api/generated';
import { DecisionNotice } from '../queue/DecisionNotice';

/** Starts the review when mounted, and renders only a failure to do so. */
function ReviewStarter({ caseId }: { caseId: string }) {
  const { t } = useTranslation();
  const { mutate: openCase, isError } = useOpenCase();
  useEffect(() => openCase({ path: { id: caseId } }), [caseId, openCase]);
  if (!isError) return null;
  const action = { label: t('common.retry'), onPress: () => openCase({ path: { id: caseId } }) };
  return <Notice tone="warning" message={t('operator.cases.openFailed')} action={action} />;
}

export function CaseStatusNotice({ complaint }: { complaint: CaseResponse }) {
  const { t } = useTranslation();
  const { formatDayTime } = useFormat();
  const currentUser = useCurrentUser();
  const { id, kind, status, operatorId, operatorName, resolutionNote, reviewStartedAt, decidedAt } = complaint;

  if (decidedAt) {
    const outcome = status === 'resolved' ? 'approved' : 'rejected';
    return <DecisionNotice decision={{ outcome, operatorName, note: resolutionNote, decidedAt }} kind={kind} />;
  }
  if (!reviewStartedAt) return <ReviewStarter caseId={id} />;
  if (operatorId === currentUser.id) return null;
  const time = formatDayTime(reviewStartedAt, { isMidSentence: true });
  return <Notice icon="eye" message={t('operator.cases.reviewedByOther', { name: operatorName, time })} />;
}
