export { PricesScreen as default } from '@/screens/settings/PricesScreen';
