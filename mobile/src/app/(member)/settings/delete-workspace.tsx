export { DeleteWorkspaceScreen as default } from '@/screens/settings/DeleteWorkspaceScreen';
