import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { Services } from '@/services/createServices';
import { ServicesContext } from '@/stores/servicesContext';

export function createApp(services: Services) {
  void preventAutoHideAsync();
  const routes = require.context('./app');

  return function App() {
    return (
      <ServicesContext value={services}>
        <ExpoRoot context={routes} />
      </ServicesContext>
    );
  };
}
