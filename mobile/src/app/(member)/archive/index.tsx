export { ArchiveScreen as default } from '@/screens/vehicles/ArchiveScreen';
