import { router } from 'expo-router';
import { Button, EmptyState, Screen } from '@/components/ui';
import type { IconName } from '@/constants/icons';
import { commonStrings } from '@/i18n/common';
import { shellStrings } from '@/i18n/shell';
import { BackHeader } from './BackHeader';

const GO_TO_VEHICLES = {
  label: shellStrings.goToVehicles,
  onPress: () => (router.canDismiss() ? router.dismissTo('/') : router.navigate('/')),
};

interface UnavailableScreenProps {
  icon: IconName;
  title: string;
  message: string;
  action?: { label: string; onPress: () => void };
}

export function UnavailableScreen({ action = GO_TO_VEHICLES, ...props }: UnavailableScreenProps) {
  return (
    <Screen header={<BackHeader title={commonStrings.appName} />}>
      <EmptyState {...props} tone="neutral" isCentred>
        <Button {...action} />
      </EmptyState>
    </Screen>
  );
}
