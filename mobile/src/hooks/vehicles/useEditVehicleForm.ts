import { actions, registrationSchema, type Vehicle } from '@prepline/domain';
import { useState } from 'react';
import { navigateBack } from '@/components/shell/BackHeader';
import { useForm } from '@/hooks/forms/useForm';
import { useSubmitAction } from '@/hooks/useSubmitAction';
import { pickChangedFields } from '@/lib/pickChangedFields';
import {
  createLookupFormValues,
  createVehicleFormValues,
  VEHICLE_FORM_MESSAGES,
  vehicleFormSchema,
} from '@/lib/vehicles/vehicleForm';
import { createCorrectionUpdate } from '@/lib/vehicles/vehicleLookupUpdates';
import { useLookupFill } from './useLookupFill';
import { useRegistrationCheck } from './useRegistrationCheck';
import { isLookupPending } from './useVehicleLookup';

/** A changed registration is looked up, and its record replaces the old details unless the user declines. */
export function useEditVehicleForm(vehicle: Vehicle) {
  const submitAction = useSubmitAction();
  const [initialVehicle] = useState(vehicle);
  const [newRegistration, setNewRegistration] = useState<string>();
  const [shouldReplaceDetails, setShouldReplaceDetails] = useState(true);
  const registrationCheck = useRegistrationCheck(vehicle.id, newRegistration);
  const replacement = shouldReplaceDetails ? registrationCheck.lookup : undefined;
  const details = replacement ?? initialVehicle;
  const initialValues = createVehicleFormValues(initialVehicle.siteId, initialVehicle);

  const form = useForm({
    schema: vehicleFormSchema,
    initialValues,
    messages: VEHICLE_FORM_MESSAGES,
    async onSubmit(fields, { values }) {
      const update = {
        ...(newRegistration !== undefined && createCorrectionUpdate(vehicle, replacement)),
        ...(isLookupPending(registrationCheck.lookupStatus) && { lookupPending: true }),
        ...pickChangedFields(fields, values, { ...initialValues, ...createLookupFormValues(details) }),
      };
      const isSaved = await submitAction(actions.updateVehicle(vehicle.id, update));
      if (isSaved) navigateBack();
      return isSaved;
    },
  });
  useLookupFill(form, details);

  function changeRegistration(text: string): void {
    form.setValue('registration', text);
    const registration = registrationSchema.safeParse(text).data;
    setNewRegistration(registration === initialVehicle.registration ? undefined : registration);
  }

  return { ...registrationCheck, form, shouldReplaceDetails, setShouldReplaceDetails, changeRegistration };
}
