import { useTranslation } from 'react-i18next';

import { Column, StepProgress, Text, useAnnouncement } from '../../components';
import { useFormat } from '../../hooks/useFormat';
import type { ComplaintResponse, ComplaintStatus } from '../../services/api/generated';

const STEPS = ['sent', 'review', 'decision'] as const;
const STEP_INDEX_BY_STATUS: Record<ComplaintStatus, number> = {
  open: 0,
  in_review: 1,
  resolved: STEPS.length,
  rejected: STEPS.length,
};

export function ComplaintProgress({ complaint: { status, decidedAt } }: { complaint: ComplaintResponse }) {
  const { t } = useTranslation();
  const { formatDayTime } = useFormat();
  const heading = t(`complaints.detail.headings.${status}`);
  useAnnouncement(heading);

  return (
    <Column gap="lg">
      <Column gap="xs">
        <Text role="heading" variant="title" color="onPrimary">
          {heading}
        </Text>
        <Text color="onPrimaryMuted">
          {decidedAt
            ? t('complaints.detail.decidedOn', { time: formatDayTime(decidedAt, { isMidSentence: true }) })
            : t('complaints.detail.waiting')}
        </Text>
      </Column>
      <StepProgress
        labels={STEPS.map((step) => t(`complaints.detail.steps.${step}`))}
        currentIndex={STEP_INDEX_BY_STATUS[status]}
        hasLabels
        isOnHeader
      />
    </Column>
  );
}
