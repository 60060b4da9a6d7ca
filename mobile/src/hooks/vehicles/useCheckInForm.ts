import { actions, combineActions, registrationSchema } from '@prepline/domain';
import { useRef, useState } from 'react';
import { useForm } from '@/hooks/forms/useForm';
import { useAdapters } from '@/hooks/useServices';
import { useSubmitAction } from '@/hooks/useSubmitAction';
import { pickChangedFields } from '@/lib/pickChangedFields';
import { addAdvisoryJob } from '@/lib/vehicles/vehicleAdvisories';
import {
  createLookupFormValues,
  createVehicleFormValues,
  VEHICLE_FORM_MESSAGES,
  vehicleFormSchema,
} from '@/lib/vehicles/vehicleForm';
import { applyPrepPlan } from '@/lib/vehicles/vehiclePlans';
import { useLookupFill } from './useLookupFill';
import { useRegistrationCheck } from './useRegistrationCheck';
import { isLookupPending } from './useVehicleLookup';

/** The choices that carry over from one check-in to the next. */
export interface CheckInDefaults {
  siteId: string;
  prepPlanId: string | null;
}

export interface CheckInResult extends CheckInDefaults {
  vehicleId: string;
  registration: string;
  shouldAddAnother: boolean;
}

export function useCheckInForm(defaults: CheckInDefaults, onCheckedIn: (result: CheckInResult) => void) {
  const submitAction = useSubmitAction();
  const [vehicleId] = useState(useAdapters().createId);
  const [prepPlanId, setPrepPlanId] = useState(defaults.prepPlanId);
  const [selectedAdvisories, setSelectedAdvisories] = useState<string[]>([]);
  const shouldAddAnother = useRef(false);
  const [registration, setRegistration] = useState<string>();
  const { existingVehicle, isDuplicate, lookupStatus, lookup } = useRegistrationCheck(vehicleId, registration);

  const form = useForm({
    schema: vehicleFormSchema,
    initialValues: createVehicleFormValues(defaults.siteId),
    messages: VEHICLE_FORM_MESSAGES,
    async onSubmit(fields, { values }) {
      const editedFields = pickChangedFields(fields, values, createLookupFormValues(lookup));
      const input = { ...fields, ...lookup, ...editedFields, lookupPending: isLookupPending(lookupStatus) };
      const action = combineActions(
        actions.checkInVehicle(vehicleId, input),
        applyPrepPlan(vehicleId, prepPlanId),
        ...selectedAdvisories.map((advisory) => addAdvisoryJob(vehicleId, advisory)),
      );
      const isSaved = await submitAction(action);
      if (isSaved) onCheckedIn({ ...fields, vehicleId, prepPlanId, shouldAddAnother: shouldAddAnother.current });
      return isSaved;
    },
  });
  useLookupFill(form, lookup);

  function changeRegistration(text: string): void {
    form.setValue('registration', text);
    const parsedRegistration = registrationSchema.safeParse(text).data;
    if (parsedRegistration !== registration) setSelectedAdvisories([]);
    setRegistration(parsedRegistration);
  }

  function submitCheckIn(options: Pick<CheckInResult, 'shouldAddAnother'>): void {
    shouldAddAnother.current = options.shouldAddAnother;
    form.submit();
  }

  return {
    vehicleId,
    form,
    lookup,
    lookupStatus,
    existingVehicle,
    isDuplicate,
    prepPlanId,
    selectedAdvisories,
    changeRegistration,
    setPrepPlanId,
    setSelectedAdvisories,
    submitCheckIn,
  };
}
