export { HeldVehiclesScreen as default } from '@/screens/jobs/HeldVehiclesScreen';
