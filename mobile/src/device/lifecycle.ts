import { addNetworkStateListener } from 'expo-network';
import { AppState, BackHandler } from 'react-native';
import type { Lifecycle } from './types';

export const lifecycle: Lifecycle = {
  subscribeToForeground(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      // iOS reports `inactive` behind permission prompts and Control Centre, while the app keeps running.
      if (state !== 'inactive') listener(state === 'active');
    });
    return () => subscription.remove();
  },
  subscribeToNetworkChange(listener) {
    // Android also emits for each change of signal strength or bandwidth, which would reset every retry delay.
    let previousStateKey: string | undefined;
    const subscription = addNetworkStateListener(({ type, isConnected, isInternetReachable }) => {
      const stateKey = [type, isConnected, isInternetReachable].join();
      if (stateKey === previousStateKey) return;
      previousStateKey = stateKey;
      listener();
    });
    return () => subscription.remove();
  },
  subscribeToBackButton(listener) {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      listener();
      return true;
    });
    return () => subscription.remove();
  },
};
