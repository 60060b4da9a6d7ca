export { FindVehicleScreen as default } from '@/screens/parking/FindVehicleScreen';
