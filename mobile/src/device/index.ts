import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { openSettings } from 'expo-linking';
import { DateTimePicker } from './DateTimePicker';
import { lifecycle } from './lifecycle';
import { createNetwork } from './createNetwork';
import { playHaptic } from './playHaptic';
import { secureStorage } from './secureStorage';
import type { Adapters } from './types';

export function createDeviceAdapters(): Adapters {
  return {
    network: createNetwork(process.env.EXPO_PUBLIC_API_URL),
    keyValueStorage: AsyncStorage,
    secureStorage,
    lifecycle,
    createId: randomUUID,
    getDeviceTimeMs: Date.now,
    playHaptic,
    openSystemSettings: openSettings,
    DateTimePicker,
  };
}
