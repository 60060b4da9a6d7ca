export { CreateWorkspaceScreen as default } from '@/screens/auth/CreateWorkspaceScreen';
