export { DamageItemScreen as default } from '@/screens/damage/DamageItemScreen';
