import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { Keyboard, Modal, Platform, ScrollView, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { spacing } from '../../constants/theme';
import { Toaster } from '../feedback/Toaster';
import { Column } from '../primitives/Flex';
import { ShortWindowFontScaleLimit } from '../primitives/FontScaleLimit';
import { Text } from '../primitives/Text';
import { DiscardPrompt } from './DiscardPrompt';
import { SheetPanel } from './SheetPanel';

export type SheetProps = {
  isVisible: boolean;
  onClose: () => void;
  /** iOS only: called when the sheet has faded out and another view controller can be presented. */
  onDismiss?: () => void;
  title: string;
  message?: string;
  /** Stays visible below the scrolling content and above the keyboard. */
  footer?: ReactNode;
  /** Closing asks for confirmation, and a backdrop press dismisses only the keyboard. */
  hasUnsavedInput?: boolean;
  children?: ReactNode;
};

/**
 * To open another sheet in place of this one, unmount it instead of setting `isVisible` to false.
 * iOS cannot present a modal while another fades out, so there only a hidden sheet fades.
 */
export function Sheet({
  isVisible,
  onClose,
  onDismiss,
  title,
  message,
  footer,
  hasUnsavedInput = false,
  children,
}: SheetProps) {
  // A modal would otherwise cover a screen that a link or a notification opens.
  const isOpen = useIsFocused() && isVisible;
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  if (isConfirmingDiscard && !(isOpen && hasUnsavedInput)) setIsConfirmingDiscard(false);

  function requestClose(): void {
    if (!hasUnsavedInput) return onClose();
    Keyboard.dismiss();
    setIsConfirmingDiscard(true);
  }

  const activeFooter = isConfirmingDiscard ? (
    <DiscardPrompt onDiscard={onClose} onCancel={() => setIsConfirmingDiscard(false)} />
  ) : (
    footer
  );

  return (
    <Modal
      visible={isOpen}
      onRequestClose={requestClose}
      onDismiss={onDismiss}
      aria-label={title}
      animationType={Platform.OS === 'ios' && isOpen ? 'none' : 'fade'}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
    >
      {/* An Android modal is a separate window, outside the app's gesture root and above its toaster. */}
      <GestureHandlerRootView>
        <SheetPanel
          isOpen={isOpen}
          title={title}
          onRequestClose={requestClose}
          onBackdropPress={hasUnsavedInput ? Keyboard.dismiss : onClose}
        >
          <ScrollView
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
            contentContainerStyle={styles.content}
          >
            {message ? <Text color="textMuted">{message}</Text> : null}
            {children}
          </ScrollView>
          {activeFooter && (
            <Column gap="sm" style={styles.footer}>
              <ShortWindowFontScaleLimit>{activeFooter}</ShortWindowFontScaleLimit>
            </Column>
          )}
        </SheetPanel>
        {Platform.OS === 'android' && <Toaster />}
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingBottom: spacing.xs },
  footer: { paddingTop: spacing.lg, paddingHorizontal: spacing.gutter },
});
