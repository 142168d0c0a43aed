import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';

import { TabBar } from './TabBar';

export function TabsLayout(): ReactElement {
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      tabBar={({ state, navigation }) => (
        <TabBar activeRouteName={state.routes[state.index].name} onSelect={navigation.navigate} />
      )}
    />
  );
}
