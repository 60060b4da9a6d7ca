export { AcceptInviteScreen as default } from '@/screens/auth/AcceptInviteScreen';
