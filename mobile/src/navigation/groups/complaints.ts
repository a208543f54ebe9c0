import { ComplaintDetailScreen } from '../../screens/complaints/ComplaintDetailScreen';
import { ComplaintsScreen } from '../../screens/complaints/ComplaintsScreen';
import { NewComplaintScreen } from '../../screens/complaints/NewComplaintScreen';
import type { ScreenGroup } from '../types';

export type ComplaintsParamList = {
  NewComplaint: { orderId: string };
  ReportProblem: { orderId: string };
  Complaints: undefined;
  ComplaintDetail: { complaintId: string };
};

export const complaintsScreens: ScreenGroup = {
  NewComplaint: { component: NewComplaintScreen, path: 'orders/:orderId/complaint' },
  ReportProblem: { component: NewComplaintScreen, path: 'orders/:orderId/report' },
  Complaints: { component: ComplaintsScreen, path: 'complaints' },
  ComplaintDetail: { component: ComplaintDetailScreen, path: 'complaints/:complaintId' },
};
