export { RecordParkingScreen as default } from '@/screens/parking/RecordParkingScreen';
