import type { ServiceKind } from '../../services/api/generated';
import type { ScreenGroup } from '../types';

export type BookingParamList = {
  ComparePartners: { serviceKind?: ServiceKind; sourceOrderId?: string } | undefined;
  PartnerProfile: { partnerId: string };
  NewOrder: { partnerId: string; serviceId?: string; sourceOrderId?: string };
};

export const bookingScreens: ScreenGroup = {};
