import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ComponentProps, ComponentType } from 'react';
import { useTranslation } from 'react-i18next';

import { TabBar } from '../components';
import type { TabName, TabParamList } from './types';

type TabBarProps = ComponentProps<typeof TabBar>;

export type TabDefinition = {
  name: TabName;
  component: ComponentType;
  icon: TabBarProps['icons'][string];
  path: string;
};

type TabNavigatorProps = {
  tabs: TabDefinition[];
  badgeCounts?: Partial<Record<TabName, number>>;
  centerAction?: TabBarProps['centerAction'];
};

const Tab = createBottomTabNavigator<TabParamList>();

export function getTabPaths(tabs: TabDefinition[]): Record<string, string> {
  return Object.fromEntries(tabs.map(({ name, path }) => [name, path]));
}

export function TabNavigator({ tabs, badgeCounts, centerAction }: TabNavigatorProps) {
  const { t } = useTranslation();
  const icons = Object.fromEntries(tabs.map(({ name, icon }) => [name, icon]));
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} icons={icons} centerAction={centerAction} />}
    >
      {tabs.map(({ name, component }) => (
        <Tab.Screen
          key={name}
          name={name}
          component={component}
          options={{ title: t(`app.tabs.${name}`), tabBarBadge: badgeCounts?.[name] }}
        />
      ))}
    </Tab.Navigator>
  );
}
