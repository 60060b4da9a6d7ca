import type { VehicleLookup } from '@prepline/domain';
import { useEffect, useEffectEvent, useRef } from 'react';
import type { Form } from '@/hooks/forms/useForm';
import { createLookupFormValues, type VehicleFormValues } from '@/lib/vehicles/vehicleForm';

/** Copies `lookup` into the form. It replaces what the previous look-up filled in, and leaves what the user typed. */
export function useLookupFill(form: Form<VehicleFormValues>, lookup: VehicleLookup | undefined): void {
  const previousLookup = useRef(lookup);
  const fillForm = useEffectEvent((currentLookup: VehicleLookup | undefined) => {
    const previousValues = createLookupFormValues(previousLookup.current);
    const values = createLookupFormValues(currentLookup);
    for (const field of Object.keys(values) as (keyof typeof values)[]) {
      if (form.values[field] === previousValues[field] && form.values[field] !== values[field])
        form.setValue(field, values[field]);
    }
    previousLookup.current = currentLookup;
  });
  useEffect(() => fillForm(lookup), [lookup]);
}
