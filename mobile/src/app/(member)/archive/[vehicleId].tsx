export { ArchivedVehicleScreen as default } from '@/screens/vehicles/ArchivedVehicleScreen';
