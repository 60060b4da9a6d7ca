export { CheckInScreen as default } from '@/screens/vehicles/CheckInScreen';
