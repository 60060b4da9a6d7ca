import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { createApp } from '@/createApp';
import { createDeviceAdapters } from '@/device';
import { registerBackgroundSync } from '@/device/registerBackgroundSync';
import { createServices } from '@/services/createServices';
import { runBackgroundSync } from '@/services/runBackgroundSync';
import { clearNotificationsAtSignOut } from '@/services/session/clearNotificationsAtSignOut';

const services = createServices(createDeviceAdapters());

clearNotificationsAtSignOut(services);
void registerBackgroundSync(() => runBackgroundSync(services));
registerRootComponent(createApp(services));
