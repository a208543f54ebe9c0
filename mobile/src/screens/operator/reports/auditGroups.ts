import type { IconName } from '../../../components';
import type { Tone } from '../../../constants/theme';
import type { AuditAction } from '../../../services/api/generated';

export const AUDIT_GROUPS = ['money', 'cases', 'orders', 'people'] as const;

export type AuditGroup = (typeof AUDIT_GROUPS)[number];

const ICON_BY_GROUP: Record<AuditGroup, IconName> = {
  money: 'wallet-outline',
  cases: 'chatbox-ellipses-outline',
  orders: 'receipt-outline',
  people: 'person-outline',
};

const GROUP_BY_ACTION: Record<AuditAction, AuditGroup> = {
  topup_approved: 'money',
  topup_rejected: 'money',
  late_topup_credited: 'money',
  withdrawal_approved: 'money',
  withdrawal_rejected: 'money',
  order_refunded: 'money',
  transactions_exported: 'money',
  case_opened: 'cases',
  case_approved: 'cases',
  case_rejected: 'cases',
  chat_read: 'cases',
  courier_assigned: 'orders',
  order_cancelled: 'orders',
  order_closed: 'orders',
  review_hidden: 'orders',
  application_approved: 'people',
  application_rejected: 'people',
  user_suspended: 'people',
  user_reinstated: 'people',
  reset_code_issued: 'people',
};

/** Has only the actions that decide for or against someone. */
export const TONE_BY_ACTION: Partial<Record<AuditAction, Tone>> = {
  topup_approved: 'success',
  late_topup_credited: 'success',
  withdrawal_approved: 'success',
  case_approved: 'success',
  application_approved: 'success',
  user_reinstated: 'success',
  topup_rejected: 'danger',
  withdrawal_rejected: 'danger',
  case_rejected: 'danger',
  application_rejected: 'danger',
  user_suspended: 'danger',
};

export function getActionIcon(action: AuditAction): IconName {
  return ICON_BY_GROUP[GROUP_BY_ACTION[action]];
}

export function listGroupActions(group: AuditGroup): AuditAction[] {
  return (Object.keys(GROUP_BY_ACTION) as AuditAction[]).filter((action) => GROUP_BY_ACTION[action] === group);
}
