export { ProcessSettingsScreen as default } from '@/screens/settings/ProcessSettingsScreen';
