import { useMemo } from 'react';

import type { Role, UserResponse } from '../services/api/generated';
import { consumePendingUrl } from './linking';
import { courierNavigation } from './roles/courier';
import { customerNavigation } from './roles/customer';
import { operatorNavigation } from './roles/operator';
import { partnerNavigation } from './roles/partner';
import { accountStatusScreens } from './roles/shared';
import { SessionEffects } from './SessionEffects';
import { StackNavigator } from './StackNavigator';
import type { RoleNavigation, ScreenGroup } from './types';

export const NAVIGATION_BY_ROLE: Record<Role, RoleNavigation> = {
  customer: customerNavigation,
  partner: partnerNavigation,
  courier: courierNavigation,
  operator: operatorNavigation,
};

/** For a pending or suspended user, the account status screen replaces the role's tabs. */
function getScreens(role: Role, isActive: boolean): ScreenGroup {
  const { tabs, screens } = NAVIGATION_BY_ROLE[role];
  if (isActive) return { Tabs: tabs, ...screens };
  return { ...accountStatusScreens, ...screens };
}

export function UserNavigator({ user: { role, status } }: { user: UserResponse }) {
  const screens = useMemo(() => getScreens(role, status === 'active'), [role, status]);
  return (
    <StackNavigator key={status} screens={screens} getInitialUrl={consumePendingUrl}>
      <SessionEffects />
    </StackNavigator>
  );
}
