import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Modal, Pressable, ScrollView, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { durations, radii, spacing } from '../../constants/theme';
import { createStyles } from '../../hooks/useTheme';
import { IconButton } from '../buttons/IconButton';
import { Column, Row } from '../primitives/Flex';
import { Text } from '../primitives/Text';

const SLIDE_DISTANCE = 160;

export type SheetProps = {
  isVisible: boolean;
  onClose: () => void;
  title: string;
  message?: string;
  /** Stays visible below the scrolling content and above the keyboard. */
  footer?: ReactNode;
  /** When false, a backdrop press dismisses only the keyboard. */
  closesOnBackdropPress?: boolean;
  children?: ReactNode;
};

export function Sheet({
  isVisible,
  onClose,
  title,
  message,
  footer,
  closesOnBackdropPress = true,
  children,
}: SheetProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const translateY = useSharedValue(SLIDE_DISTANCE);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: translateY.get() }] }));
  const insetStyle = { marginTop: insets.top + spacing.lg, paddingBottom: insets.bottom + spacing.lg };

  useEffect(() => {
    translateY.set(withTiming(isVisible ? 0 : SLIDE_DISTANCE, { duration: durations.normal }));
  }, [isVisible, translateY]);

  return (
    <Modal
      visible={isVisible}
      onRequestClose={onClose}
      aria-label={title}
      animationType="fade"
      transparent
      statusBarTranslucent
      navigationBarTranslucent
    >
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-insets.bottom} style={styles.backdrop}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={closesOnBackdropPress ? onClose : Keyboard.dismiss}
          style={StyleSheet.absoluteFill}
        />
        <Animated.View onAccessibilityEscape={onClose} style={[styles.panel, insetStyle, slideStyle]}>
          <Row justify="space-between" style={styles.header}>
            <Text role="heading" variant="heading">
              {title}
            </Text>
            <IconButton variant="plain" icon="close" label={t('common.close')} onPress={onClose} />
          </Row>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
            contentContainerStyle={styles.content}
          >
            {message ? <Text color="textMuted">{message}</Text> : null}
            {children}
          </ScrollView>
          {footer && (
            <Column gap="sm" style={styles.footer}>
              {footer}
            </Column>
          )}
        </Animated.View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createStyles(({ colors }) => ({
  backdrop: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.backdrop },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  header: { paddingTop: spacing.md, paddingLeft: spacing.gutter, paddingRight: spacing.xs },
  content: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingBottom: spacing.xs },
  footer: { paddingTop: spacing.lg, paddingHorizontal: spacing.gutter },
}));
