import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

export function playSuccessHaptic() {
  void notificationAsync(NotificationFeedbackType.Success);
}

export function playErrorHaptic() {
  void notificationAsync(NotificationFeedbackType.Error);
}
