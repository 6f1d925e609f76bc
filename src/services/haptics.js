import * as Haptics from 'expo-haptics';

export function createHaptics() {
  return {
    signalStep: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
    signalCompletion: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  };
}
