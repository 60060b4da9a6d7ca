export { SyncScreen as default } from '@/screens/settings/SyncScreen';
