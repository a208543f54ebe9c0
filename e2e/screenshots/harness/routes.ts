import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import ts from 'typescript';

import type { Audience, RegisteredRoute } from '../../../mobile/dev/browser/automation/types';
import type { Scenario } from './types';

const GROUP_DIRECTORY = path.resolve(__dirname, '../../../mobile/src/navigation/groups');
const PARAMETER_PATTERN = /:(\w+)/g;

export function findRoute(routes: RegisteredRoute[], audience: Audience, name: string): RegisteredRoute {
  const route = routes.find((candidate) => candidate.audience === audience && candidate.name === name);
  if (!route) throw new Error(`Route ${name} is not registered for ${audience}`);
  return route;
}

/** Substitutes `params` into the route's path. Parameters that the path does not name are ignored. */
export function buildPath(route: RegisteredRoute, { params = {}, query }: Scenario = {}): string {
  if (!route.path) throw new Error(`Route ${route.name} has no path; open it with initialRoute and steps`);
  const pathname = route.path.replace(PARAMETER_PATTERN, (_, name: string) => {
    const value = params[name];
    if (!value) throw new Error(`Route ${route.name} requires the parameter ${name}`);
    return value;
  });
  return `/${pathname}?${new URLSearchParams(query)}`;
}

/** React Navigation uses the name of a route that has no path as its URL. */
export function createUrlPattern(route: RegisteredRoute): RegExp {
  return new RegExp(`^http://[^/]+/${route.path?.replace(PARAMETER_PATTERN, '[^/]+') ?? route.name}(\\?|$)`);
}

/** Roles that register the same component under the same name share one key. A tab has one key per role. */
export function getScreenKey({ name, componentName, audience }: RegisteredRoute): string {
  return `${name} (${componentName ?? audience})`;
}

/** Returns the property names of the `ParamList` types of all screen groups. */
export function readDeclaredRouteNames(): string[] {
  return readdirSync(GROUP_DIRECTORY).flatMap((fileName) => {
    const text = readFileSync(path.join(GROUP_DIRECTORY, fileName), 'utf8');
    const source = ts.createSourceFile(fileName, text, ts.ScriptTarget.Latest);
    return source.statements
      .filter(ts.isTypeAliasDeclaration)
      .flatMap(({ name, type }) => (name.text.endsWith('ParamList') && ts.isTypeLiteralNode(type) ? type.members : []))
      .flatMap((member) => member.name?.getText(source) ?? []);
  });
}
