import { router } from 'expo-router';
import { Button, EmptyState, Screen } from '@/components/ui';
import { useSession } from '@/hooks/useServices';
import { shellStrings } from '@/i18n/shell';

export function NotFoundScreen() {
  const isSignedIn = useSession().status === 'signed_in';
  return (
    <Screen>
      <EmptyState icon="compass" title={shellStrings.notFoundTitle} message={shellStrings.notFoundMessage}>
        <Button
          label={isSignedIn ? shellStrings.goToVehicles : shellStrings.goToStart}
          onPress={() => router.replace(isSignedIn ? '/' : '/sign-in')}
        />
      </EmptyState>
    </Screen>
  );
}
