import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { FadeInUp, FadeOutUp } from 'react-native-reanimated';
import { FullWindowOverlay } from 'react-native-screens';
import { Toaster as SonnerToaster } from 'sonner-native';

import { radii, shadows, typography } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { Icon } from '../primitives/Icon';

const TOAST_ANIMATION = { enter: FadeInUp, exit: FadeOutUp };

/** The default iOS overlay of sonner-native is modal, which hides the app from VoiceOver while a toast is visible. */
function NonModalOverlay({ children }: { children: ReactNode }) {
  return <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>{children}</FullWindowOverlay>;
}

export function Toaster() {
  const { colors, isDark } = useTheme();
  return (
    <SonnerToaster
      theme={isDark ? 'dark' : 'light'}
      position="top-center"
      animation={TOAST_ANIMATION}
      visibleToasts={2}
      ToasterOverlayWrapper={Platform.OS === 'ios' ? NonModalOverlay : undefined}
      icons={{
        success: <Icon name="checkmark-circle" color="success" />,
        error: <Icon name="alert-circle" color="danger" />,
        info: <Icon name="notifications" color="link" />,
      }}
      toastOptions={{
        style: {
          backgroundColor: isDark ? colors.primaryTint : colors.surface,
          borderRadius: radii.card,
          borderWidth: 1,
          borderColor: isDark ? colors.borderStrong : colors.border,
          boxShadow: shadows.floating,
        },
        titleStyle: { ...typography.bodyStrong, fontWeight: 'normal', color: colors.text },
        descriptionStyle: { ...typography.caption, color: colors.textMuted },
      }}
    />
  );
}
