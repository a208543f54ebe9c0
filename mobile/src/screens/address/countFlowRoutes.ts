type StackRoute = { name: string; params?: object };

/** Counts the routes to pop after a save: the form, the search below it, and the picker that opened the search. */
export function countFlowRoutes(routes: readonly StackRoute[]): number {
  if (routes.at(-2)?.name !== 'AddressSearch') return 1;
  const openerParams = routes.at(-3)?.params ?? {};
  return 'isPicker' in openerParams ? 3 : 2;
}
