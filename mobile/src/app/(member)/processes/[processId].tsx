export { ProcessQueueScreen as default } from '@/screens/jobs/ProcessQueueScreen';
