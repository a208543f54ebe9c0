import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring, withTiming } from 'react-native-reanimated';

import { durations, radii, spacing } from '../../constants/theme';
import { createStyles } from '../../hooks/useTheme';
import { CountBadge } from '../display/CountBadge';
import { Icon, type IconName } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';

const SPRING_CONFIG = { duration: durations.normal, dampingRatio: 0.6 };

type FilledName<Name> = Name extends `${infer Filled}-outline` ? Filled : never;

/** An icon that has both a filled and an outline glyph. */
export type TabIconName = FilledName<IconName> & IconName;

type TabBarItemProps = {
  label: string;
  icon: TabIconName;
  badgeCount: number;
  isSelected: boolean;
  onPress: () => void;
};

export function TabBarLabel({ label, isSelected = false }: { label: string; isSelected?: boolean }) {
  const styles = useStyles();
  return (
    <Text
      variant="captionStrong"
      color={isSelected ? 'link' : 'textMuted'}
      numberOfLines={1}
      adjustsFontSizeToFit
      maxFontSizeMultiplier={1.2}
      style={styles.label}
    >
      {label}
    </Text>
  );
}

export function TabBarItem({ label, icon, badgeCount, isSelected, onPress }: TabBarItemProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const indicatorStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isSelected ? 1 : 0, { duration: durations.fast }),
    transform: [{ scaleX: withSpring(isSelected ? 1 : 0.5, SPRING_CONFIG) }],
  }));

  return (
    <Touchable
      // The `tab` role maps to no iOS accessibility trait.
      role={Platform.OS === 'ios' ? 'button' : 'tab'}
      aria-label={badgeCount > 0 ? t('common.labelWithNewCount', { label, newCount: badgeCount }) : label}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.item}
    >
      <View style={styles.iconContainer}>
        <Animated.View style={[StyleSheet.absoluteFill, styles.indicator, indicatorStyle]} />
        <Icon name={isSelected ? icon : `${icon}-outline`} size={22} color={isSelected ? 'link' : 'textMuted'} />
        <CountBadge count={badgeCount} style={styles.badge} />
      </View>
      <TabBarLabel label={label} isSelected={isSelected} />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  item: { flex: 1, alignItems: 'center', justifyContent: 'space-between', paddingTop: 9, paddingBottom: 6 },
  iconContainer: { width: 54, height: spacing.xxl, alignItems: 'center', justifyContent: 'center' },
  indicator: { borderRadius: radii.full, backgroundColor: colors.primaryTint },
  badge: { position: 'absolute', top: -3, left: 32 },
  label: { fontSize: 11, lineHeight: 16 },
}));
