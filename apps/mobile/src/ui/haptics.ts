import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';

const { AndroidHaptics, ImpactFeedbackStyle, NotificationFeedbackType } = Haptics;

// On Android the iOS-style calls are a raw buzz that ignores the user's setting.
const feel = (ios: () => Promise<void>, android: Haptics.AndroidHaptics) => () =>
  void (Platform.OS === 'android' ? Haptics.performAndroidHapticsAsync(android) : ios());

export const haptics = {
  tap: feel(() => Haptics.impactAsync(ImpactFeedbackStyle.Light), AndroidHaptics.Virtual_Key),
  select: feel(() => Haptics.selectionAsync(), AndroidHaptics.Clock_Tick),
  success: feel(() => Haptics.notificationAsync(NotificationFeedbackType.Success), AndroidHaptics.Context_Click),
  error: feel(() => Haptics.notificationAsync(NotificationFeedbackType.Error), AndroidHaptics.Long_Press),
};
