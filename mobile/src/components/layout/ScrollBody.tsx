import { useContext, type ReactNode, type Ref } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView, type KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { spacing } from '../../constants/theme';
import { FooterHeightContext } from './FooterHeightContext';
import { useContentBottomPadding } from './useBottomInset';
import { useRefreshControl } from './useRefreshControl';

type ScrollBodyProps = {
  onRefresh?: () => unknown;
  isRefreshOnHeader?: boolean;
  isPadded?: boolean;
  ref?: Ref<KeyboardAwareScrollViewRef>;
  children: ReactNode;
};

export function ScrollBody({ onRefresh, isRefreshOnHeader, isPadded = true, ref, children }: ScrollBodyProps) {
  const { footerHeight } = useContext(FooterHeightContext);
  const refreshControl = useRefreshControl(onRefresh, { isOnHeader: isRefreshOnHeader });
  const paddingBottom = useContentBottomPadding();

  return (
    <KeyboardAwareScrollView
      ref={ref}
      tabIndex={0}
      bottomOffset={footerHeight + spacing.xxxl}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      style={styles.scrollView}
      contentContainerStyle={[styles.content, isPadded && styles.padded, { paddingBottom }]}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flex: 1 },
  content: { flexGrow: 1 },
  padded: { gap: spacing.md, paddingTop: spacing.lg, paddingHorizontal: spacing.gutter },
});
