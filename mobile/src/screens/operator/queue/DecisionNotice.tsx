import { Notice } from '../../../components';
import { useFormat } from '../../../hooks/useFormat';
import type { QueueDecision, QueueKind } from '../../../services/api/generated';
import { joinDetails } from '../../../utils/joinDetails';
import { useOutcome } from './useOutcome';

export function DecisionNotice({ decision, kind }: { decision: QueueDecision; kind?: QueueKind }) {
  const { formatDayTime } = useFormat();
  const { summary, tone } = useOutcome(decision, kind);
  return <Notice tone={tone} title={summary} message={joinDetails(formatDayTime(decision.decidedAt), decision.note)} />;
}
