export { DealershipScreen as default } from '@/screens/settings/DealershipScreen';
