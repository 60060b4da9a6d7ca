export { TimesheetsScreen as default } from '@/screens/clock/TimesheetsScreen';
