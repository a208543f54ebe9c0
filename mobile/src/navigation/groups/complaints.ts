import type { ScreenGroup } from '../types';

export type ComplaintsParamList = {
  NewComplaint: { orderId: string };
  ReportProblem: { orderId: string };
  Complaints: undefined;
  ComplaintDetail: { complaintId: string };
};

export const complaintsScreens: ScreenGroup = {};
