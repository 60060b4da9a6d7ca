export { TrialScreen as default } from '@/screens/settings/TrialScreen';
