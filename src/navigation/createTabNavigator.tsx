import { createNavigatorFactory, TabRouter, useNavigationBuilder } from '@react-navigation/native';
import type {
  NavigationProp,
  NavigatorTypeBagBase,
  TabNavigationState,
  TypedNavigator,
} from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TabBar } from './TabBar';
import type { TabParamList } from './types';
import { IsInTabContext } from './useBottomInset';

function TabNavigator({ children }: { children: ReactNode }) {
  const { state, descriptors, navigation, NavigationContent } = useNavigationBuilder(TabRouter, { children });
  const focusedKey = state.routes[state.index]?.key;
  // A tab mounts on its first visit, and then keeps its state and scroll position.
  const [visitedKeys, setVisitedKeys] = useState([focusedKey]);
  if (!visitedKeys.includes(focusedKey)) {
    setVisitedKeys([...visitedKeys, focusedKey]);
  }

  return (
    <NavigationContent>
      <IsInTabContext value>
        {state.routes
          .filter(({ key }) => visitedKeys.includes(key))
          .map(({ key }) => (
            <View
              key={key}
              aria-hidden={key !== focusedKey}
              style={[StyleSheet.absoluteFill, key !== focusedKey && styles.hidden]}
            >
              {descriptors[key]?.render()}
            </View>
          ))}
      </IsInTabContext>
      <TabBar
        names={state.routeNames as (keyof TabParamList)[]}
        selectedIndex={state.index}
        onSelect={name => navigation.navigate(name)}
      />
    </NavigationContent>
  );
}

interface TabTypeBag extends NavigatorTypeBagBase {
  ParamList: TabParamList;
  State: TabNavigationState<TabParamList>;
  NavigationList: { [Name in keyof TabParamList]: NavigationProp<TabParamList, Name> };
  Navigator: typeof TabNavigator;
}

export function createTabNavigator(): TypedNavigator<TabTypeBag> {
  return createNavigatorFactory(TabNavigator)();
}

const styles = StyleSheet.create({
  // Under `display: 'none'`, FlashList measures a height of zero and mounts every row.
  hidden: { opacity: 0, zIndex: -1, pointerEvents: 'none' },
});
