export { ExportScreen as default } from '@/screens/reports/ExportScreen';
