import { RouteBrief } from '@screens/RouteBrief';
import { RoutePlanner } from '@screens/RoutePlanner';
import type { ScreensOf } from '../routing';

export type RouteParams = {
  Route: undefined;
  /** The last one built. */
  RouteBriefing: undefined;
};

export const routeScreens: ScreensOf<RouteParams> = {
  Route: () => RoutePlanner,
  RouteBriefing: () => RouteBrief,
};
