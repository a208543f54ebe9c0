import { useState, type ComponentType } from 'react';

import { useAnnouncement } from '../../../components';
import type { QueryState } from '../../../components/data/QueryFallback';
import { RefreshFailureNotice } from '../../../components/orders/RefreshFailureNotice';
import { RouteLayout } from '../../../components/orders/RouteLayout';
import { WeighingCard } from '../../../components/orders/WeighingCard';
import { useIsLargeText } from '../../../components/primitives/FontScaleLimit';
import type { Order } from '../../../queries/orders';
import { useCurrentUser } from '../../../queries/session';
import type { Leg } from '../../../services/api/generated';
import type { Point } from '../../../utils/point';
import { getJobPhase, type JobPhase } from '../shared/jobPhase';
import { usePhaseText } from '../shared/usePhaseText';
import { HandoverSheet } from './HandoverSheet';
import { JobDetails } from './JobDetails';
import { JobFooter } from './JobFooter';
import { JobLinks } from './JobLinks';
import { JobProgress } from './JobProgress';
import { LatePickupNotice } from './LatePickupNotice';
import { ProblemMenuSheet } from './ProblemMenuSheet';
import { CancelPickupSheet, FailedDeliverySheet, ReleaseSheet, ReturnUnpaidSheet } from './ProblemSheets';
import type { JobSheetName, JobSheetProps } from './sheetProps';
import { StopCards } from './StopCards';
import { SupportFooter } from './SupportFooter';
import { WaitCard } from './WaitCard';

const SHEET_BY_NAME: Record<JobSheetName, ComponentType<JobSheetProps>> = {
  handover: HandoverSheet,
  problems: ProblemMenuSheet,
  release: ReleaseSheet,
  cancel: CancelPickupSheet,
  return_unpaid: ReturnUnpaidSheet,
  record_failed_delivery: FailedDeliverySheet,
};

type ActiveJobProps = { order: Order; leg: Leg; homePoint: Point; query: QueryState };

export function ActiveJob({ order, leg, homePoint, query }: ActiveJobProps) {
  const phase = getJobPhase(order);
  const { title, message } = usePhaseText(order);
  useAnnouncement(`${title}. ${message}`);
  const isLargeText = useIsLargeText();
  const isSuspended = useCurrentUser().status === 'suspended';
  // A suspended courier can read the job but has no actions.
  const hasActions = order.allowedActions.length > 0;

  // A sheet belongs to the phase in which it was opened: a payment must close "Hand the bag back".
  const [sheet, setSheet] = useState<{ name: JobSheetName; phase: JobPhase } | null>(null);
  if (sheet && sheet.phase !== phase) setSheet(null);
  const openSheet = (name: JobSheetName) => setSheet({ name, phase });
  const OpenSheet = sheet && SHEET_BY_NAME[sheet.name];
  const jobFooter = hasActions && <JobFooter order={order} onOpenSheet={openSheet} hasLinks={!isLargeText} />;

  return (
    <>
      <RouteLayout
        order={order}
        homePoint={homePoint}
        title={title}
        message={message}
        onRefresh={query.refetch}
        footer={isSuspended ? <SupportFooter /> : jobFooter}
      >
        <JobProgress leg={leg} phase={phase} unit={order.unit} />
        <RefreshFailureNotice query={query} />
        {phase === 'to_pickup' && <LatePickupNotice order={order} />}
        {!isSuspended && <WaitCard order={order} onExpire={query.refetch} onOpenSheet={openSheet} />}
        {leg === 'pickup' && phase !== 'to_drop_off' && <WeighingCard order={order} />}
        <StopCards order={order} phase={phase} />
        {phase === 'to_drop_off' && <WeighingCard order={order} />}
        <JobDetails order={order} />
        {hasActions && isLargeText && <JobLinks order={order} onOpenSheet={openSheet} />}
      </RouteLayout>
      {OpenSheet && <OpenSheet order={order} onOpenSheet={openSheet} onClose={() => setSheet(null)} />}
    </>
  );
}
