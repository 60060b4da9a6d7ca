export { MemberScreen as default } from '@/screens/settings/MemberScreen';
