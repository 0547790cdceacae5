import {
  createNavigationContainerRef,
  useNavigation,
  useRoute,
  type NavigatorScreenParams,
  type RouteProp,
} from '@react-navigation/native';
import type { StackNavigationProp } from '@react-navigation/stack';
import type { ComponentType } from 'react';
import type { BillingParams } from './screens/billing';
import type { BriefingParams } from './screens/briefing';
import type { EndorsementsParams } from './screens/endorsements';
import type { GeneralParams } from './screens/general';
import type { HistoryParams } from './screens/history';
import type { KneeboardParams } from './screens/kneeboard';
import type { RecordsParams } from './screens/records';
import type { RouteParams } from './screens/route';

/** Every screen can be opened inside any tab, so each is reached by its name alone. */
export type ScreenParams = BillingParams &
  BriefingParams &
  EndorsementsParams &
  GeneralParams &
  HistoryParams &
  KneeboardParams &
  RecordsParams &
  RouteParams;

export type TabName = 'BriefTab' | 'RouteTab' | 'AircraftTab' | 'LogTab' | 'MoreTab';
export type TabParams = Record<TabName, NavigatorScreenParams<ScreenParams> | undefined>;

/** Each is a function, so that a screen's code loads when it is first opened. */
export type ScreensOf<Params> = Record<keyof Params, () => ComponentType>;

export const useScreens = () => useNavigation<StackNavigationProp<ScreenParams & TabParams>>();

export const useParams = <Name extends keyof ScreenParams>() =>
  useRoute<RouteProp<ScreenParams, Name>>().params as ScreenParams[Name];

/** For navigating from outside a screen, as a link or a notification does. */
export const navigationRef = createNavigationContainerRef<ScreenParams & TabParams>();
