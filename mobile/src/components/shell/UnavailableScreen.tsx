import { router } from 'expo-router';
import { Button, EmptyState, Screen } from '@/components/ui';
import type { IconName } from '@/constants/icons';
import { commonStrings } from '@/i18n/common';
import { shellStrings } from '@/i18n/shell';
import { BackHeader } from './BackHeader';

export function UnavailableScreen(props: { icon: IconName; title: string; message: string }) {
  return (
    <Screen header={<BackHeader title={commonStrings.appName} />}>
      <EmptyState {...props} tone="neutral" isCentred>
        <Button
          label={shellStrings.goToVehicles}
          onPress={() => (router.canDismiss() ? router.dismissTo('/') : router.navigate('/'))}
        />
      </EmptyState>
    </Screen>
  );
}
