export { ClockScreen as default } from '@/screens/clock/ClockScreen';
