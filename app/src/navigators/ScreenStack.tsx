import { createStackNavigator, type StackNavigationOptions } from '@react-navigation/stack';
import { CrashGuard } from '@components/shell/CrashGuard';
import type { ScreenParams, ScreensOf } from './routing';
import { billingScreens } from './screens/billing';
import { briefingScreens } from './screens/briefing';
import { endorsementsScreens } from './screens/endorsements';
import { generalScreens } from './screens/general';
import { historyScreens } from './screens/history';
import { kneeboardScreens } from './screens/kneeboard';
import { recordsScreens } from './screens/records';
import { routeScreens } from './screens/route';

const screens: ScreensOf<ScreenParams> = {
  ...billingScreens,
  ...briefingScreens,
  ...endorsementsScreens,
  ...generalScreens,
  ...historyScreens,
  ...kneeboardScreens,
  ...recordsScreens,
  ...routeScreens,
};
const names = Object.keys(screens) as (keyof ScreenParams)[];

const Stack = createStackNavigator<ScreenParams>();

// Each screen draws its own top bar, which follows the text scale.
const options: StackNavigationOptions = { headerShown: false, cardStyle: { flex: 1 } };

export const ScreenStack = ({ first }: { first: keyof ScreenParams }) => (
  <Stack.Navigator
    initialRouteName={first}
    screenOptions={options}
    screenLayout={({ children }) => <CrashGuard>{children}</CrashGuard>}>
    {names.map((name) => (
      <Stack.Screen key={name} name={name} getComponent={screens[name]} />
    ))}
  </Stack.Navigator>
);
