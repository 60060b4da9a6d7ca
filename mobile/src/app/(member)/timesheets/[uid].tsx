export { MemberTimesheetScreen as default } from '@/screens/clock/MemberTimesheetScreen';
