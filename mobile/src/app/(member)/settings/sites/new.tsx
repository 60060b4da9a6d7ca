export { SiteScreen as default } from '@/screens/settings/SiteScreen';
