export { InviteScreen as default } from '@/screens/settings/InviteScreen';
