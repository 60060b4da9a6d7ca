export { RepairTypesScreen as default } from '@/screens/settings/RepairTypesScreen';
