import type { OrderSummary } from '../../../services/api/generated';

export type ProblemAction = 'release' | 'cancel' | 'return_unpaid' | 'record_failed_delivery';

export type JobSheetName = ProblemAction | 'problems' | 'handover';

export type JobSheetProps = { order: OrderSummary; onOpenSheet: (name: JobSheetName) => void; onClose: () => void };

export type JobActionsProps = Omit<JobSheetProps, 'onClose'>;
