import { BottomTabBarHeightCallbackContext, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { Fragment, useContext } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { radii, shadows, spacing } from '../../constants/theme';
import { createStyles } from '../../hooks/useTheme';
import { Icon } from '../primitives/Icon';
import { Touchable } from '../primitives/Touchable';
import { TabBarBackground } from './TabBarBackground';
import { TabBarItem, TabBarLabel, type TabIconName } from './TabBarItem';

const BAR_HEIGHT = 66;
const CENTER_BUTTON_SIZE = 56;
const CENTER_BUTTON_OVERHANG = 30;

type TabRoute = BottomTabBarProps['state']['routes'][number];

type TabBarProps = BottomTabBarProps & {
  /** Keyed by route name. */
  icons: Record<string, TabIconName>;
  centerAction?: { label: string; onPress: () => void };
};

export function TabBar({ state, descriptors, navigation, insets, icons, centerAction }: TabBarProps) {
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);
  const centerWidth = (width - 2 * spacing.xs) / (state.routes.length + 1);

  function selectTab(route: TabRoute, isSelected: boolean): void {
    const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (!isSelected && !event.defaultPrevented) navigation.navigate(route.name, route.params);
  }

  return (
    <View
      onLayout={(event) => reportHeight?.(event.nativeEvent.layout.height)}
      style={[styles.container, { paddingTop: centerAction ? CENTER_BUTTON_OVERHANG : 0 }]}
    >
      <TabBarBackground width={width} height={BAR_HEIGHT + insets.bottom} hasNotch={Boolean(centerAction)} />
      <View role="tablist" style={[styles.tabs, { marginBottom: insets.bottom }]}>
        {state.routes.map((route, index) => {
          const { title = route.name, tabBarBadge = 0 } = descriptors[route.key]?.options ?? {};
          const icon = icons[route.name];
          if (!icon) throw new Error(`TabBar icons has no entry for route "${route.name}"`);
          const isSelected = index === state.index;
          return (
            <Fragment key={route.key}>
              {centerAction && index === state.routes.length / 2 && <View style={{ width: centerWidth }} />}
              <TabBarItem
                label={title}
                icon={icon}
                badgeCount={Number(tabBarBadge)}
                isSelected={isSelected}
                onPress={() => selectTab(route, isSelected)}
              />
            </Fragment>
          );
        })}
      </View>
      {centerAction && (
        <Touchable
          aria-label={centerAction.label}
          onPress={() => centerAction.onPress()}
          style={[styles.centerAction, { width: centerWidth, left: (width - centerWidth) / 2, bottom: insets.bottom }]}
        >
          <View style={styles.centerButton}>
            <Icon name="add" size={30} color="onAccent" />
          </View>
          <TabBarLabel label={centerAction.label} />
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: { position: 'absolute', right: 0, bottom: 0, left: 0, pointerEvents: 'box-none' },
  tabs: { height: BAR_HEIGHT, flexDirection: 'row', paddingHorizontal: spacing.xs },
  centerAction: {
    position: 'absolute',
    top: 0,
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingBottom: 6,
  },
  centerButton: {
    width: CENTER_BUTTON_SIZE,
    height: CENTER_BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.accent,
    boxShadow: shadows.floating,
  },
}));
