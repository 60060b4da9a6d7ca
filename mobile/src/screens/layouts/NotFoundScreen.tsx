import { router } from 'expo-router';
import { AppText, Button, EmptyState, Screen } from '@/components/ui';
import { useSession } from '@/hooks/useServices';
import { commonStrings } from '@/i18n/common';
import { shellStrings } from '@/i18n/shell';

export function NotFoundScreen() {
  const isSignedIn = useSession().status === 'signed_in';
  return (
    <Screen header={<AppText variant="title">{commonStrings.appName}</AppText>}>
      <EmptyState isCentred icon="compass" title={shellStrings.notFoundTitle} message={shellStrings.notFoundMessage}>
        <Button
          label={isSignedIn ? shellStrings.goToVehicles : shellStrings.goToSignIn}
          // `replace` would mount the app a second time, above the screens that were open before the link.
          onPress={() => router.dismissTo(isSignedIn ? '/' : '/sign-in')}
        />
      </EmptyState>
    </Screen>
  );
}
