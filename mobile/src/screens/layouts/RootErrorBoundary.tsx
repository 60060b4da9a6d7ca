import { useNavigation, useRoute, type ErrorBoundaryProps } from 'expo-router';
import { StackActions } from 'expo-router/react-navigation';
import { CrashScreen } from './CrashScreen';

export function RootErrorBoundary({ error }: ErrorBoundaryProps) {
  const navigation = useNavigation();
  const route = useRoute();
  // The router's `retry` would reopen a failing screen that a link launched. A new root route starts at the first screen.
  return <CrashScreen error={error} retry={() => navigation.dispatch(StackActions.replace(route.name))} />;
}
