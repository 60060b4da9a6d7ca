export { MemberLayout as default } from '@/screens/layouts/MemberLayout';

export const unstable_settings = { anchor: '(tabs)' };
