export { PrepPlansScreen as default } from '@/screens/settings/PrepPlansScreen';
