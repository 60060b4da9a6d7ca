export { ApprovalsScreen as default } from '@/screens/jobs/ApprovalsScreen';
