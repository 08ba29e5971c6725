import { BULL, getSegment, isFinishingDart, OUTER_BULL, SCORING_DARTS, type Dart } from './dartboard';
import type { OutRule } from './dartsRules';

/** The doubles that players prefer to finish on, best first. */
const PREFERRED_DOUBLES = [20, 16, 18, 12, 10, 8, 14, 4, 6, 2];

interface Route {
  darts: Dart[];
  /** The sum of the darts' costs. A lower cost is an easier route. */
  cost: number;
}

function getSetupCost(dart: Dart): number {
  if (dart === BULL) return 70;
  if (dart === OUTER_BULL) return 45;
  if (dart.ring === 'single') return 12;
  return (dart.ring === 'treble' ? 50 : 80) - getSegment(dart);
}

function getFinishCost(dart: Dart, outRule: OutRule): number {
  if (dart.ring !== 'double') return getSetupCost(dart);
  const ringCost = outRule === 'straight' ? 25 : 0;
  if (dart === BULL) return ringCost + 25;
  const rank = PREFERRED_DOUBLES.indexOf(getSegment(dart));
  return ringCost + (rank === -1 ? PREFERRED_DOUBLES.length : rank);
}

function keepEasierRoute(routes: Map<number, Route>, total: number, route: Route): void {
  if (route.cost < (routes.get(total)?.cost ?? Infinity)) routes.set(total, route);
}

/** `routes`, and each of them preceded by one more dart. The highest dart of a route is thrown first. */
function extendRoutes(routes: Map<number, Route>): Map<number, Route> {
  const extendedRoutes = new Map(routes);
  for (const [total, route] of routes) {
    const nextSetupDart = route.darts.at(-2);
    for (const dart of SCORING_DARTS) {
      if (nextSetupDart && dart.points < nextSetupDart.points) continue;
      const cost = route.cost + getSetupCost(dart);
      keepEasierRoute(extendedRoutes, total + dart.points, { darts: [dart, ...route.darts], cost });
    }
  }
  return extendedRoutes;
}

/** The easiest route to each total with at most 1, 2 and 3 darts. */
function createRouteTables(outRule: OutRule): Map<number, Route>[] {
  const oneDartRoutes = new Map<number, Route>();
  for (const dart of SCORING_DARTS.filter((candidate) => isFinishingDart(candidate, outRule))) {
    keepEasierRoute(oneDartRoutes, dart.points, { darts: [dart], cost: getFinishCost(dart, outRule) });
  }
  const twoDartRoutes = extendRoutes(oneDartRoutes);
  return [oneDartRoutes, twoDartRoutes, extendRoutes(twoDartRoutes)];
}

const routeTablesCache: Partial<Record<OutRule, Map<number, Route>[]>> = {};

/** The easiest way to finish `remaining` with at most `dartCount` darts, or null when there is none. */
export function findCheckout(remaining: number, dartCount: number, outRule: OutRule): Dart[] | null {
  const routeTables = (routeTablesCache[outRule] ??= createRouteTables(outRule));
  return routeTables[dartCount - 1]?.get(remaining)?.darts ?? null;
}
