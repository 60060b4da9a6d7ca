import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';
import type { CoreAdapters } from './types';

export const playHaptic: CoreAdapters['playHaptic'] = (kind) => {
  if (kind === 'selection') void selectionAsync();
  else void notificationAsync(kind === 'success' ? NotificationFeedbackType.Success : NotificationFeedbackType.Error);
};
