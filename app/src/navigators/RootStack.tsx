import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { startTransition, useMemo, useState } from 'react';
import { useTheme } from '@assets/theme';
import { later } from '@platform/later';
import { useAppSelector } from '@store/hooks';
import { navigationRef, type TabParams } from './routing';
import { ScreenStack } from './ScreenStack';
import { TABS } from './tabs';
import { TabStrip } from './TabStrip';

const BackgroundTasks = later('BackgroundTasks');
const Tab = createBottomTabNavigator<TabParams>();

const Tabs = () => (
  <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabStrip {...props} />}>
    {TABS.map(({ name, first }) => (
      <Tab.Screen key={name} name={name}>
        {() => <ScreenStack first={first} />}
      </Tab.Screen>
    ))}
  </Tab.Navigator>
);

export const RootStack = () => {
  const { dark, colors } = useTheme();
  const setupDone = useAppSelector((state) => state.settings.setupDone);
  const [ready, setReady] = useState(false);
  const theme = useMemo(() => {
    const base = dark ? DarkTheme : DefaultTheme;
    return { ...base, colors: { ...base.colors, background: colors.ground } };
  }, [dark, colors]);
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      documentTitle={{ enabled: false }}
      // Background work waits until the first screen is drawn.
      onReady={() => startTransition(() => setReady(true))}>
      {setupDone ? <Tabs /> : <ScreenStack first="Setup" />}
      {ready && <BackgroundTasks />}
    </NavigationContainer>
  );
};
