export { TeamScreen as default } from '@/screens/settings/TeamScreen';
