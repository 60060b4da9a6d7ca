import { actions, createSearchKey, findActiveVehicle, registrationSchema, type Vehicle } from '@prepline/domain';
import { useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { pickChangedFields } from '@/lib/pickChangedFields';
import { getDefaultSiteId } from '@/lib/settingNames';
import {
  createLookupFormValues,
  createVehicleFormValues,
  VEHICLE_FORM_MESSAGES,
  vehicleFormSchema,
} from '@/lib/vehicleForm';
import { useForm } from './useForm';
import { useAdapters } from './useServices';
import { useSiteFilter } from './useSiteFilter';
import { useSubmitAction } from './useSubmitAction';
import { useIndexedVehicles } from './useVehicleIndex';
import { useVehicleLookup } from './useVehicleLookup';
import { useSettings, useVehicles } from './useWorkspaceState';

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

export function useCheckInForm(onCheckedIn: (vehicleId: string) => void) {
  const submitAction = useSubmitAction();
  const [vehicleId] = useState(useAdapters().createId);
  const defaultSiteId = getDefaultSiteId(useSettings(), useSiteFilter().siteIds);
  const [registration, setRegistration] = useState<string>();
  const matchingVehicle = useMatchingVehicle(registration);
  const existingVehicle = matchingVehicle?.id === vehicleId ? undefined : matchingVehicle;
  const isDuplicate = existingVehicle !== undefined && existingVehicle.registration === registration;
  const { status: lookupStatus, lookup } = useVehicleLookup(isDuplicate ? undefined : registration);
  const lookupValues = useMemo(() => createLookupFormValues(lookup), [lookup]);

  const form = useForm({
    schema: vehicleFormSchema,
    initialValues: createVehicleFormValues(defaultSiteId),
    messages: VEHICLE_FORM_MESSAGES,
    async onSubmit(fields, { values }) {
      const lookupPending = lookupStatus === 'loading' || lookupStatus === 'unavailable';
      const input = { ...fields, ...lookup, ...pickChangedFields(fields, values, lookupValues), lookupPending };
      if (await submitAction(actions.checkInVehicle(vehicleId, input))) onCheckedIn(vehicleId);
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
    setRegistration(registrationSchema.safeParse(text).data);
  }

  return { form, lookup, lookupStatus, existingVehicle, isDuplicate, changeRegistration };
}
