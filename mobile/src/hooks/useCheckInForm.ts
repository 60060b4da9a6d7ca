import {
  actions,
  combineActions,
  createSearchKey,
  findActiveVehicle,
  registrationSchema,
  type Vehicle,
} from '@prepline/domain';
import { useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { pickChangedFields } from '@/lib/pickChangedFields';
import { addAdvisoryJob } from '@/lib/vehicleAdvisories';
import {
  createLookupFormValues,
  createVehicleFormValues,
  VEHICLE_FORM_MESSAGES,
  vehicleFormSchema,
} from '@/lib/vehicleForm';
import { applyPrepPlan } from '@/lib/vehiclePlans';
import { useForm } from './useForm';
import { useAdapters } from './useServices';
import { useSubmitAction } from './useSubmitAction';
import { useIndexedVehicles } from './useVehicleIndex';
import { useVehicleLookup } from './useVehicleLookup';
import { useVehicles } from './useWorkspaceState';

/** The active vehicle with this registration, or failing that, one that differs only in O/0 and I/1. */
function useMatchingVehicle(registration: string | undefined): Vehicle | undefined {
  const vehicles = useVehicles();
  const entries = useIndexedVehicles();
  return useMemo(() => {
    if (registration === undefined) return undefined;
    const keyPrefix = `${createSearchKey(registration)}|`;
    return (
      findActiveVehicle(vehicles.values(), registration) ??
      entries.find((entry) => entry.searchKey.startsWith(keyPrefix))?.vehicle
    );
  }, [vehicles, entries, registration]);
}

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
  const matchingVehicle = useMatchingVehicle(registration);
  const existingVehicle = matchingVehicle?.id === vehicleId ? undefined : matchingVehicle;
  const isDuplicate = existingVehicle !== undefined && existingVehicle.registration === registration;
  const { status: lookupStatus, lookup } = useVehicleLookup(isDuplicate ? undefined : registration);
  const lookupValues = useMemo(() => createLookupFormValues(lookup), [lookup]);

  const form = useForm({
    schema: vehicleFormSchema,
    initialValues: createVehicleFormValues(defaults.siteId),
    messages: VEHICLE_FORM_MESSAGES,
    async onSubmit(fields, { values }) {
      const lookupPending = lookupStatus === 'loading' || lookupStatus === 'unavailable';
      const input = { ...fields, ...lookup, ...pickChangedFields(fields, values, lookupValues), lookupPending };
      const action = combineActions(
        actions.checkInVehicle(vehicleId, input),
        applyPrepPlan(vehicleId, prepPlanId),
        ...selectedAdvisories.map((advisory) => addAdvisoryJob(vehicleId, advisory)),
      );
      if (await submitAction(action))
        onCheckedIn({ ...fields, vehicleId, prepPlanId, shouldAddAnother: shouldAddAnother.current });
    },
  });

  // A look-up replaces what the previous one filled in, and leaves what the user typed.
  const filledValues = useRef(lookupValues);
  const fillForm = useEffectEvent((values: typeof lookupValues) => {
    for (const field of Object.keys(values) as (keyof typeof values)[]) {
      if (form.values[field] === filledValues.current[field] && form.values[field] !== values[field])
        form.setValue(field, values[field]);
    }
    filledValues.current = values;
  });
  useEffect(() => fillForm(lookupValues), [lookupValues]);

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
