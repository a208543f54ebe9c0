import { authScreens } from '../../../src/navigation/groups/auth';
import { accountStatusScreens } from '../../../src/navigation/roles/shared';
import type { ScreenGroup } from '../../../src/navigation/types';
import { NAVIGATION_BY_ROLE } from '../../../src/navigation/UserNavigator';
import type { Role } from '../../../src/services/api/generated';
import type { Audience, RegisteredRoute } from './types';

function listStackRoutes(audience: Audience, screens: ScreenGroup): RegisteredRoute[] {
  return Object.entries(screens).map(([name, { path, component }]) => ({
    audience,
    name,
    path,
    componentName: component.name,
  }));
}

function listRoleRoutes(audience: Role): RegisteredRoute[] {
  const { tabs, screens } = NAVIGATION_BY_ROLE[audience];
  const tabRoutes = Object.entries(tabs.screens ?? {}).map(([name, path]) => ({ audience, name, path }));
  return [...tabRoutes, ...listStackRoutes(audience, { ...accountStatusScreens, ...screens })];
}

export function listRoutes(): RegisteredRoute[] {
  const roles = Object.keys(NAVIGATION_BY_ROLE) as Role[];
  return [...listStackRoutes('signedOut', authScreens), ...roles.flatMap(listRoleRoutes)];
}
