import type { CaptureGroup } from '../harness/types';
import { courierCaptures } from './courier';
import { customerAccountCaptures } from './customerAccount';
import { customerBookingCaptures } from './customerBooking';
import { customerOrderCaptures } from './customerOrders';
import { customerWalletCaptures } from './customerWallet';
import { courierDeadlineCaptures, customerDeadlineCaptures, partnerDeadlineCaptures } from './deadlines';
import {
  extremeCourierCaptures,
  extremeCustomerCaptures,
  extremeOperatorCaptures,
  extremePartnerCaptures,
} from './extremeData';
import { operatorCaptures } from './operator';
import { partnerCaptures } from './partner';
import { signedOutCaptures } from './signedOut';

// Groups run in this order. The operator and the courier see every user's data, so they precede the groups that add it.
// The deadline groups are last, because advancing the clock expires the seeded orders.
export const CAPTURE_GROUPS: Record<string, CaptureGroup> = {
  operator: { audience: 'operator', captures: operatorCaptures },
  partner: { audience: 'partner', captures: partnerCaptures },
  courier: { audience: 'courier', captures: courierCaptures },
  'customer-booking': { audience: 'customer', captures: customerBookingCaptures },
  'customer-orders': { audience: 'customer', captures: customerOrderCaptures },
  'customer-wallet': { audience: 'customer', captures: customerWalletCaptures },
  'customer-account': { audience: 'customer', captures: customerAccountCaptures },
  'signed-out': { audience: 'signedOut', captures: signedOutCaptures },
  'customer-extreme': { audience: 'customer', captures: extremeCustomerCaptures },
  'partner-extreme': { audience: 'partner', captures: extremePartnerCaptures },
  'courier-extreme': { audience: 'courier', captures: extremeCourierCaptures },
  'operator-extreme': { audience: 'operator', captures: extremeOperatorCaptures },
  'courier-deadlines': { audience: 'courier', captures: courierDeadlineCaptures },
  'partner-deadlines': { audience: 'partner', captures: partnerDeadlineCaptures },
  'customer-deadlines': { audience: 'customer', captures: customerDeadlineCaptures },
};
