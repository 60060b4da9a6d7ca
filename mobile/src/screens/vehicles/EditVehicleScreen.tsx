import type { Vehicle } from '@prepline/domain';
import { WorkspaceFieldset } from '@/components/forms/WorkspaceFieldset';
import { RoleGate } from '@/components/shell/RoleGate';
import { StackScreen } from '@/components/shell/StackScreen';
import { VehicleGate } from '@/components/shell/VehicleGate';
import { Banner, Button, ListGroup, SwitchRow, TextField } from '@/components/ui';
import { ExistingVehicleBanner } from '@/components/vehicles/ExistingVehicleBanner';
import { DescriptionFields, StockFields } from '@/components/vehicles/VehicleFormFields';
import { useDiscardGuard } from '@/hooks/forms/useDiscardGuard';
import { useEditVehicleForm } from '@/hooks/vehicles/useEditVehicleForm';
import { commonStrings } from '@/i18n/common';
import { lookupStrings, vehicleDetailStrings, vehicleFieldStrings } from '@/i18n/vehicles';
import { formatVehicleDescription } from '@/lib/vehicles/vehicleText';

function EditVehicleForm({ vehicle }: { vehicle: Vehicle }) {
  const { form, lookup, lookupStatus, existingVehicle, isDuplicate, ...editor } = useEditVehicleForm(vehicle);
  useDiscardGuard(form.isDirty && !form.isSubmitting);
  const { lastTestMileage } = lookup && editor.shouldReplaceDetails ? lookup : vehicle;

  return (
    <StackScreen
      title={vehicleDetailStrings.editTitle}
      footer={<Button label={commonStrings.save} isDisabled={isDuplicate} onPress={form.submit} />}
    >
      <TextField
        label={vehicleFieldStrings.registration}
        autoCapitalize="characters"
        autoCorrect={false}
        {...form.getTextProps('registration')}
        onChangeText={editor.changeRegistration}
      />
      {existingVehicle && <ExistingVehicleBanner vehicle={existingVehicle} isDuplicate={isDuplicate} />}
      {lookupStatus === 'loading' && <Banner icon="search" message={lookupStrings.loading} />}
      {lookupStatus === 'not_found' && (
        <Banner tone="warning" message={lookupStrings.failures.not_found} detail={lookupStrings.notFoundDetail} />
      )}
      {lookupStatus === 'unavailable' && (
        <Banner icon="offline" message={lookupStrings.failures.unavailable} detail={lookupStrings.repeatLater} />
      )}
      {lookup && (
        <ListGroup>
          <SwitchRow
            icon="search"
            title={lookupStrings.replaceDetails}
            subtitle={formatVehicleDescription(lookup)}
            isOn={editor.shouldReplaceDetails}
            onChange={editor.setShouldReplaceDetails}
          />
        </ListGroup>
      )}
      <StockFields vehicleId={vehicle.id} form={form} lastTestMileage={lastTestMileage} />
      <DescriptionFields form={form} />
    </StackScreen>
  );
}

export function EditVehicleScreen() {
  return (
    <RoleGate minimumRole="manager">
      <WorkspaceFieldset>
        <VehicleGate>{(vehicle) => <EditVehicleForm vehicle={vehicle} />}</VehicleGate>
      </WorkspaceFieldset>
    </RoleGate>
  );
}
