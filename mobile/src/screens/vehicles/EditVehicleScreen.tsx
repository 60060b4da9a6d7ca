import { actions, type Vehicle } from '@prepline/domain';
import { useState } from 'react';
import { navigateBack } from '@/components/shell/BackHeader';
import { RoleGate } from '@/components/shell/RoleGate';
import { StackScreen } from '@/components/shell/StackScreen';
import { VehicleGate } from '@/components/shell/VehicleGate';
import { Button, TextField } from '@/components/ui';
import { DescriptionFields, StockFields } from '@/components/vehicles/VehicleFormFields';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useForm } from '@/hooks/useForm';
import { useSubmitAction } from '@/hooks/useSubmitAction';
import { commonStrings } from '@/i18n/common';
import { vehicleDetailStrings, vehicleFieldStrings } from '@/i18n/vehicles';
import { pickChangedFields } from '@/lib/pickChangedFields';
import {
  createVehicleFormValues,
  resetStaleRecallCheck,
  VEHICLE_FORM_MESSAGES,
  vehicleFormSchema,
} from '@/lib/vehicleForm';

function EditVehicleForm({ vehicle }: { vehicle: Vehicle }) {
  const submitAction = useSubmitAction();
  const [initialValues] = useState(() => createVehicleFormValues(vehicle.siteId, vehicle));
  const form = useForm({
    schema: vehicleFormSchema,
    initialValues,
    messages: VEHICLE_FORM_MESSAGES,
    async onSubmit(fields, { values }) {
      const update = resetStaleRecallCheck(vehicle, pickChangedFields(fields, values, initialValues));
      if (await submitAction(actions.updateVehicle(vehicle.id, update))) navigateBack();
    },
  });
  useDiscardGuard(form.isDirty && !form.isSubmitting);

  return (
    <StackScreen
      title={vehicleDetailStrings.editTitle}
      footer={<Button label={commonStrings.save} onPress={form.submit} />}
    >
      <TextField
        label={vehicleFieldStrings.registration}
        autoCapitalize="characters"
        autoCorrect={false}
        {...form.getTextProps('registration')}
      />
      <StockFields form={form} lastTestMileage={vehicle.lastTestMileage} />
      <DescriptionFields form={form} />
    </StackScreen>
  );
}

export function EditVehicleScreen() {
  return (
    <RoleGate minimumRole="manager">
      <VehicleGate>{(vehicle) => <EditVehicleForm vehicle={vehicle} />}</VehicleGate>
    </RoleGate>
  );
}
