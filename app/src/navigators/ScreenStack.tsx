import { createStackNavigator, type StackNavigationOptions } from '@react-navigation/stack';
import { CrashGuard } from '@components/shell/CrashGuard';
import { SCREENS, type ScreenParams } from './screens';

const names = Object.keys(SCREENS) as (keyof ScreenParams)[];

const Stack = createStackNavigator<ScreenParams>();

// Each screen draws its own top bar, which follows the text scale.
const options: StackNavigationOptions = { headerShown: false, cardStyle: { flex: 1 } };

export const ScreenStack = ({ first }: { first: keyof ScreenParams }) => (
  <Stack.Navigator
    initialRouteName={first}
    screenOptions={options}
    screenLayout={({ children }) => <CrashGuard>{children}</CrashGuard>}>
    {names.map((name) => (
      <Stack.Screen key={name} name={name} component={SCREENS[name]} />
    ))}
  </Stack.Navigator>
);
