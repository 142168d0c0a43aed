import * as Haptics from 'expo-haptics';

const PATTERNS = {
  selection: () => Haptics.selectionAsync(),
  press: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  capture: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  longPress: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  failure: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

export function playHaptic(intent: keyof typeof PATTERNS): void {
  // A device without a vibrator rejects, which needs no handling.
  PATTERNS[intent]().catch(() => undefined);
}
