export { ProcessesScreen as default } from '@/screens/settings/ProcessesScreen';
