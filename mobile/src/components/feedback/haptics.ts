import * as Haptics from 'expo-haptics';

const HAPTIC_EFFECTS = {
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
  selection: () => Haptics.selectionAsync(),
};

export function triggerHaptic(effect: keyof typeof HAPTIC_EFFECTS): void {
  void HAPTIC_EFFECTS[effect]();
}
