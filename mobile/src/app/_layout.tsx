export { RootLayout as default } from '@/screens/layouts/RootLayout';
export { RootErrorBoundary as ErrorBoundary } from '@/screens/layouts/RootErrorBoundary';
