import { useTranslation } from 'react-i18next';

import type { Tone } from '../../../constants/theme';
import type { QueueDecision, QueueKind, QueueOutcome } from '../../../services/api/generated';

const TONE_BY_OUTCOME: Record<QueueOutcome, Tone> = {
  approved: 'success',
  rejected: 'danger',
  resolved: 'neutral',
  expired: 'muted',
};

export function useOutcome({ outcome, operatorName }: QueueDecision, kind?: QueueKind) {
  const { t } = useTranslation();
  const isResolution = outcome === 'approved' && (kind === 'complaint' || kind === 'problem_report');
  const label = isResolution ? t('complaints.statuses.resolved') : t(`operator.history.outcomes.${outcome}`);
  return {
    tone: TONE_BY_OUTCOME[outcome],
    summary: operatorName ? t('operator.history.outcomeBy', { outcome: label, name: operatorName }) : label,
  };
}
