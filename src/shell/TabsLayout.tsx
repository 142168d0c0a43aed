import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';

import { useIsKeyboardVisible } from '../shared/useIsKeyboardVisible';
import { TabBar } from './TabBar';

export function TabsLayout(): ReactElement {
  // A window that resizes for the keyboard would lift the bar over the search results.
  const isKeyboardVisible = useIsKeyboardVisible();
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      tabBar={({ state, navigation }) =>
        !isKeyboardVisible && (
          <TabBar activeRouteName={state.routes[state.index].name} onSelect={navigation.navigate} />
        )
      }
    />
  );
}
