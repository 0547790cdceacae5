import {
  createNavigationContainerRef,
  useNavigation,
  useRoute,
  type NavigatorScreenParams,
  type RouteProp,
} from '@react-navigation/native';
import type { StackNavigationProp } from '@react-navigation/stack';
import type { ScreenParams } from './screens';

export type TabName = 'BriefTab' | 'RouteTab' | 'AircraftTab' | 'LogTab' | 'MoreTab';
export type TabParams = Record<TabName, NavigatorScreenParams<ScreenParams> | undefined>;

export const useScreens = () => useNavigation<StackNavigationProp<ScreenParams & TabParams>>();

export const useParams = <Name extends keyof ScreenParams>() =>
  useRoute<RouteProp<ScreenParams, Name>>().params as ScreenParams[Name];

/** For navigating from outside a screen, as a link or a notification does. */
export const navigationRef = createNavigationContainerRef<ScreenParams & TabParams>();
