import type { AxiosAdapter } from 'axios';
import type { ComponentType } from 'react';
import type { HostInstance } from 'react-native';
import type { DocumentAdapters } from './documents/types';
import type { SharingAdapters } from './sharing/types';
import type { NotificationAdapters } from './notifications/types';
import type { LocationAdapters } from './location/types';
import type { CaptureAdapters } from './capture/types';

type Unsubscribe = () => void;

export interface KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  multiSet(entries: [string, string][]): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
}

export interface SecureStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  deleteItem(key: string): Promise<void>;
}

export interface Lifecycle {
  subscribeToForeground(listener: (isForeground: boolean) => void): Unsubscribe;
  /** A retry trigger only: the reported state is unreliable, so it is not passed on. */
  subscribeToNetworkChange(listener: () => void): Unsubscribe;
  /** Intercepts the Android back button while subscribed. */
  subscribeToBackButton(listener: () => void): Unsubscribe;
}

export interface Network {
  apiUrl: string;
  sendRequest: AxiosAdapter;
  openStream(
    url: string,
    init: { headers: Record<string, string>; signal: AbortSignal },
  ): Promise<Pick<Response, 'status' | 'body'>>;
}

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  label: string;
  /** `YYYY-MM-DD` or `HH:mm`, with no time zone. */
  value: string;
  /** Called once, when the user confirms. */
  onConfirm(value: string): void;
  onCancel(): void;
  /** Adds a Clear button. */
  onClear?: () => void;
}

export interface CoreAdapters {
  network: Network;
  keyValueStorage: KeyValueStorage;
  secureStorage: SecureStorage;
  lifecycle: Lifecycle;
  createId(): string;
  getDeviceTimeMs(): number;
  playHaptic(kind: 'selection' | 'success' | 'error'): void;
  /** Moves the screen reader's cursor to `view`. */
  moveAccessibilityFocus(view: HostInstance): void;
  openSystemSettings(): Promise<void>;
  DateTimePicker: ComponentType<DateTimePickerProps>;
}

/** Everything that differs between a phone, the browser preview and a test. Each entry point supplies its own. */
export type Adapters = CoreAdapters &
  CaptureAdapters &
  LocationAdapters &
  NotificationAdapters &
  SharingAdapters &
  DocumentAdapters;
