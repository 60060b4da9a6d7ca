export { SitesScreen as default } from '@/screens/settings/SitesScreen';
