export { AuthLayout as default } from '@/screens/layouts/AuthLayout';

export const unstable_settings = { anchor: 'sign-in' };
