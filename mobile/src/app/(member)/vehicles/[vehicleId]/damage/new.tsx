export { AddDamageScreen as default } from '@/screens/damage/AddDamageScreen';
