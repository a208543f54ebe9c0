import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { durations, opacities, radii, sizes, spacing } from '../../constants/theme';
import { createStyles, useTheme } from '../../hooks/useTheme';
import { Skeleton } from '../data/Skeleton';
import { ListRow, type ListRowContent } from '../display/ListRow';
import { triggerHaptic } from '../feedback/haptics';
import { Touchable } from '../primitives/Touchable';

const THUMB_SIZE = 24;
const THUMB_TRANSLATION = 20;
const TRACK_PADDING = 3;
const TRACK_WIDTH = THUMB_SIZE + THUMB_TRANSLATION + 2 * TRACK_PADDING;
const HEADER_PANEL_PADDING = 10;
const TRACK_COLORS = { on: 'switchTrack', off: 'borderStrong' } as const;
const HEADER_TRACK_COLORS = { on: 'accent', off: 'header' } as const;

type SwitchState = { value: boolean; onValueChange: (value: boolean) => void; isDisabled?: boolean };
type SwitchControlProps = SwitchState & {
  label: string;
  hint?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
};
type SwitchRowProps = SwitchState & ListRowContent & { isOnHeader?: boolean };

function SwitchTrack({ value, isOnHeader, isDisabled }: Pick<SwitchRowProps, 'value' | 'isOnHeader' | 'isDisabled'>) {
  const { colors } = useTheme();
  const styles = useStyles();
  const trackColors = isOnHeader ? HEADER_TRACK_COLORS : TRACK_COLORS;
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_TRANSLATION : 0, { duration: durations.fast }) }],
  }));
  return (
    <View
      style={[
        styles.track,
        isDisabled && styles.disabled,
        { backgroundColor: colors[value ? trackColors.on : trackColors.off] },
      ]}
    >
      <Animated.View style={[styles.thumb, thumbStyle]} />
    </View>
  );
}

function SwitchControl({ label, hint, value, onValueChange, isDisabled, style, children }: SwitchControlProps) {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={hint}
      disabled={isDisabled}
      onPress={() => {
        triggerHaptic('selection');
        onValueChange(!value);
      }}
      style={[styles.control, style]}
    >
      {children}
    </Touchable>
  );
}

/** `isDisabled` dims only the track, so that a `subtitle` that gives the reason stays legible. */
export function SwitchRow({ value, onValueChange, isDisabled, isOnHeader = false, ...content }: SwitchRowProps) {
  const styles = useStyles();
  return (
    <SwitchControl
      label={content.title}
      hint={typeof content.subtitle === 'string' ? content.subtitle : undefined}
      value={value}
      onValueChange={onValueChange}
      isDisabled={isDisabled}
      style={isOnHeader && styles.headerPanel}
    >
      <ListRow
        {...content}
        {...(isOnHeader && { titleColor: 'onPrimary', subtitleColor: 'onPrimaryMuted' })}
        trailing={<SwitchTrack value={value} isOnHeader={isOnHeader} isDisabled={isDisabled} />}
      />
    </SwitchControl>
  );
}

export function SwitchSkeleton() {
  return <Skeleton width={TRACK_WIDTH} height={THUMB_SIZE + 2 * TRACK_PADDING} radius={radii.full} />;
}

/** Reserves the space of a `SwitchRow` with `isOnHeader` while its value is loading. */
export function HeaderSwitchSkeleton() {
  const styles = useStyles();
  return <View style={[styles.headerPanel, styles.skeleton]} />;
}

const useStyles = createStyles(({ colors }) => ({
  control: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  disabled: { opacity: opacities.disabled },
  track: {
    width: TRACK_WIDTH,
    padding: TRACK_PADDING,
    borderRadius: radii.full,
  },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: radii.full, backgroundColor: colors.onPrimary },
  headerPanel: {
    paddingHorizontal: spacing.lg,
    paddingVertical: HEADER_PANEL_PADDING,
    borderRadius: radii.card,
    backgroundColor: colors.primary,
  },
  skeleton: { height: sizes.touchTarget + 2 * HEADER_PANEL_PADDING, opacity: opacities.disabled },
}));
