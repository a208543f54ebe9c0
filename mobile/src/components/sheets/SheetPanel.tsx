import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { Easing, useAnimatedStyle, useSharedValue, withDelay, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { durations, radii, spacing } from '../../constants/theme';
import { createStyles } from '../../hooks/useTheme';
import { IconButton } from '../buttons/IconButton';
import { Row } from '../primitives/Flex';
import { ShortWindowFontScaleLimit } from '../primitives/FontScaleLimit';
import { Text } from '../primitives/Text';

const DISMISS_DISTANCE = 80;
const DISMISS_VELOCITY = 800;
const SLIDE_TIMING = { duration: durations.normal, easing: Easing.out(Easing.cubic) };

type SheetPanelProps = {
  isOpen: boolean;
  title: string;
  onRequestClose: () => void;
  onBackdropPress: () => void;
  children: ReactNode;
};

/** The backdrop and the sliding panel of a `Sheet`. Dragging the header down calls `onRequestClose`. */
export function SheetPanel({ isOpen, title, onRequestClose, onBackdropPress, children }: SheetPanelProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const progress = useSharedValue(0);
  const dragOffset = useSharedValue(0);
  const insetStyle = { marginTop: insets.top + spacing.lg, paddingBottom: insets.bottom + spacing.lg };
  const fadeStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - progress.get()) * windowHeight + dragOffset.get() }],
  }));

  useEffect(() => {
    progress.set(withTiming(isOpen ? 1 : 0, SLIDE_TIMING));
  }, [isOpen, progress]);

  const dragGesture = Gesture.Pan()
    .withTestId('sheet-drag')
    .activeOffsetY(spacing.sm)
    .onUpdate(({ translationY }) => dragOffset.set(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }) => {
      const isDismissal = translationY > DISMISS_DISTANCE || velocityY > DISMISS_VELOCITY;
      if (isDismissal) scheduleOnRN(onRequestClose);
      // The panel also returns after a dismissal, because onRequestClose may keep the sheet open.
      dragOffset.set(withDelay(isDismissal ? durations.normal : 0, withTiming(0, { duration: durations.fast })));
    });

  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-insets.bottom} style={styles.container}>
      <Animated.View style={[StyleSheet.absoluteFill, styles.backdrop, fadeStyle]}>
        <Pressable aria-hidden tabIndex={-1} onPress={onBackdropPress} style={StyleSheet.absoluteFill} />
      </Animated.View>
      <Animated.View onAccessibilityEscape={onRequestClose} style={[styles.panel, insetStyle, slideStyle]}>
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false}>
            <View style={styles.handle} />
            <Row justify="space-between" style={styles.header}>
              <ShortWindowFontScaleLimit>
                <Text role="heading" variant="heading" style={styles.title}>
                  {title}
                </Text>
              </ShortWindowFontScaleLimit>
              <IconButton variant="plain" icon="close" label={t('common.close')} onPress={onRequestClose} />
            </Row>
          </View>
        </GestureDetector>
        {children}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: { flex: 1, justifyContent: 'flex-end' },
  backdrop: { backgroundColor: colors.backdrop },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: spacing.xs,
    marginTop: spacing.sm,
    borderRadius: radii.full,
    backgroundColor: colors.borderStrong,
  },
  header: { paddingLeft: spacing.gutter, paddingRight: spacing.xs },
  title: { paddingVertical: 10 },
}));
