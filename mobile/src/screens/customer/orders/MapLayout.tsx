import { PhaseProgress } from '../../../components/orders/PhaseProgress';
import { RouteLayout } from '../../../components/orders/RouteLayout';
import type { Point } from '../../../utils/point';
import type { DetailLayoutProps } from './layoutProps';
import { useOrderPhase } from './useOrderPhase';

export function MapLayout({ children, ...layoutProps }: DetailLayoutProps & { homePoint: Point }) {
  const { phase, title, message } = useOrderPhase(layoutProps.order);
  return (
    <RouteLayout {...layoutProps} title={title} message={message}>
      <PhaseProgress phase={phase} hasLabels={phase !== 'approval_pending'} />
      {children}
    </RouteLayout>
  );
}
