import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import { createStore } from 'zustand/vanilla';

export interface Notice {
  message: string;
  tone?: 'success' | 'danger';
  actions?: { label: string; onPress: () => void }[];
}

const VISIBLE_MS = 3500;
const LONG_VISIBLE_MS = 8000;

const latestNoticeStore = createStore<Notice | null>(() => null);

export function showToast(notice: Notice): void {
  latestNoticeStore.setState(notice, true);
  const needsAttention = notice.actions !== undefined || notice.tone === 'danger';
  Toast.show({ type: 'notice', props: notice, visibilityTime: needsAttention ? LONG_VISIBLE_MS : VISIBLE_MS });
  AccessibilityInfo.announceForAccessibility(notice.message);
}

/** Hides an error that a later success has made obsolete. One that offers an action still applies, so it stays. */
export function hideErrorToast(): void {
  const notice = latestNoticeStore.getState();
  if (notice?.tone === 'danger' && !notice.actions) Toast.hide();
}
