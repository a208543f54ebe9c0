import { CaseScreen } from '../../screens/operator/cases/CaseScreen';
import { TranscriptScreen } from '../../screens/operator/cases/TranscriptScreen';
import { AssignCourierScreen } from '../../screens/operator/orders/AssignCourierScreen';
import { OperatorOrderScreen } from '../../screens/operator/orders/OperatorOrderScreen';
import { PersonScreen } from '../../screens/operator/people/PersonScreen';
import { QueueHistoryScreen } from '../../screens/operator/queue/QueueHistoryScreen';
import { TransferScreen } from '../../screens/operator/queue/TransferScreen';
import { AuditLogScreen } from '../../screens/operator/reports/AuditLogScreen';
import type { ScreenGroup } from '../types';

export type OperatorParamList = {
  Person: { userId: string };
  QueueHistory: undefined;
  Transfer: { transferId: string };
  Case: { caseId: string };
  Transcript: { orderId: string; orderCode: string };
  AssignCourier: { orderId: string };
  AuditLog: undefined;
};

export const operatorScreens: ScreenGroup = {
  Person: { component: PersonScreen, path: 'people/:userId' },
  QueueHistory: { component: QueueHistoryScreen, path: 'queue/history' },
  Transfer: { component: TransferScreen, path: 'transfers/:transferId' },
  Case: { component: CaseScreen, path: 'cases/:caseId' },
  // No link path: opening it is audited, which the case screen states first.
  Transcript: { component: TranscriptScreen },
  OrderDetail: { component: OperatorOrderScreen, path: 'orders/:orderId' },
  AssignCourier: { component: AssignCourierScreen, path: 'orders/:orderId/courier' },
  AuditLog: { component: AuditLogScreen, path: 'reports/audit-log' },
};
