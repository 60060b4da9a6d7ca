import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

export interface Notice {
  message: string;
  tone?: 'success' | 'danger';
  actions?: { label: string; onPress: () => void }[];
}

const VISIBLE_MS = 3500;
const VISIBLE_WITH_ACTIONS_MS = 8000;

export function showToast(notice: Notice): void {
  Toast.show({ type: 'notice', props: notice, visibilityTime: notice.actions ? VISIBLE_WITH_ACTIONS_MS : VISIBLE_MS });
  AccessibilityInfo.announceForAccessibility(notice.message);
}
