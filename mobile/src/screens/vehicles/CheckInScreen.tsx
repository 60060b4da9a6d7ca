import { router } from 'expo-router';
import { useState } from 'react';
import { RoleGate } from '@/components/shell/RoleGate';
import { StackScreen } from '@/components/shell/StackScreen';
import { Banner, Button } from '@/components/ui';
import { LookupResult } from '@/components/vehicles/LookupResult';
import { PlateInput } from '@/components/vehicles/PlateInput';
import { DescriptionFields, StockFields } from '@/components/vehicles/VehicleFormFields';
import { useCheckInForm } from '@/hooks/useCheckInForm';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { checkInStrings } from '@/i18n/vehicles';
import { formatRegistration } from '@/lib/vehicleText';

function CheckInForm() {
  const [isEditingDetails, setIsEditingDetails] = useState(false);
  const { form, lookupStatus, existingVehicle, isDuplicate, changeRegistration } = useCheckInForm((vehicleId) =>
    router.replace(`/vehicles/${vehicleId}`),
  );
  useDiscardGuard(form.isDirty && !form.isSubmitting);
  const formatMatch = isDuplicate ? checkInStrings.formatDuplicate : checkInStrings.formatSimilar;

  return (
    <StackScreen
      title={checkInStrings.title}
      footer={<Button label={checkInStrings.submit} isDisabled={isDuplicate} onPress={form.submit} />}
    >
      <PlateInput {...form.getTextProps('registration')} onChangeText={changeRegistration} />
      {existingVehicle && (
        <Banner
          tone={isDuplicate ? 'danger' : 'warning'}
          message={formatMatch(formatRegistration(existingVehicle.registration))}
          detail={checkInStrings.openExisting}
          onPress={() => router.navigate(`/vehicles/${existingVehicle.id}`)}
        />
      )}
      {!isDuplicate && (
        <LookupResult
          status={lookupStatus}
          values={form.values}
          onEdit={isEditingDetails ? undefined : () => setIsEditingDetails(true)}
        />
      )}
      {isEditingDetails && <DescriptionFields form={form} />}
      <StockFields form={form} />
    </StackScreen>
  );
}

export function CheckInScreen() {
  return (
    <RoleGate minimumRole="manager">
      <CheckInForm />
    </RoleGate>
  );
}
