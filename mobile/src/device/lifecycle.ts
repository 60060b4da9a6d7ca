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
    const subscription = addNetworkStateListener(() => listener());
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
