import { randomUUID } from 'expo-crypto';
import { openSettings } from 'expo-linking';
import { AccessibilityInfo } from 'react-native';
import { captureAdapters } from './capture';
import { locationAdapters } from './location';
import { notificationAdapters } from './notifications';
import { sharingAdapters } from './sharing';
import { documentAdapters } from './documents';
import { DateTimePicker } from './DateTimePicker';
import { keyValueStorage } from './keyValueStorage';
import { lifecycle } from './lifecycle';
import { createNetwork } from './createNetwork';
import { playHaptic } from './playHaptic';
import { secureStorage } from './secureStorage';
import type { Adapters } from './types';

export function createDeviceAdapters(): Adapters {
  return {
    network: createNetwork(process.env.EXPO_PUBLIC_API_URL),
    keyValueStorage,
    secureStorage,
    lifecycle,
    createId: randomUUID,
    getDeviceTimeMs: Date.now,
    playHaptic,
    moveAccessibilityFocus: (view) => AccessibilityInfo.sendAccessibilityEvent(view, 'focus'),
    openSystemSettings: openSettings,
    DateTimePicker,
    ...documentAdapters,
    ...sharingAdapters,
    ...notificationAdapters,
    ...locationAdapters,
    ...captureAdapters,
  };
}
