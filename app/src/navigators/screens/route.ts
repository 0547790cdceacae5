import { Credits } from '@screens/Credits';
import type { ScreensOf } from '../routing';

export type RouteParams = {
  Route: undefined;
};

export const routeScreens: ScreensOf<RouteParams> = {
  Route: () => Credits,
};
