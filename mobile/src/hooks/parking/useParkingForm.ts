import { actions, parkingFixSchema } from '@prepline/domain';
import { useState } from 'react';
import { navigateBack } from '@/components/shell/BackHeader';
import { parkingStrings } from '@/i18n/parking';
import type { Coordinate } from '@/lib/parking/geodesy';
import type { PositionFix } from '@/lib/parking/positionFix';
import { showToast } from '@/stores/showToast';
import { useDiscardGuard } from '@/hooks/forms/useDiscardGuard';
import { useForm } from '@/hooks/forms/useForm';
import { useSubmitAction } from '@/hooks/useSubmitAction';

const optionalBayNoteSchema = parkingFixSchema.pick({ bayNote: true });
const requiredBayNoteSchema = optionalBayNoteSchema.refine(({ bayNote }) => bayNote !== null, {
  path: ['bayNote'],
  params: { userMessage: parkingStrings.bayNoteRequired },
});

export function useParkingForm(vehicleId: string, fix: PositionFix | null) {
  const submitAction = useSubmitAction();
  const [placedCoordinate, setPlacedCoordinate] = useState<Coordinate | null>(null);
  // The accuracy of the fix says nothing about a pin that the user placed.
  const pin = placedCoordinate ? { ...placedCoordinate, accuracyM: null } : fix;

  const form = useForm({
    schema: pin ? optionalBayNoteSchema : requiredBayNoteSchema,
    initialValues: { bayNote: '' },
    async onSubmit({ bayNote }) {
      const input = { bayNote, lat: pin?.lat, lng: pin?.lng, accuracyM: pin?.accuracyM };
      if (!(await submitAction(actions.recordParking(vehicleId, input)))) return false;
      showToast({ message: parkingStrings.saved });
      navigateBack();
      return true;
    },
  });
  useDiscardGuard((form.isDirty || placedCoordinate !== null) && !form.isSubmitting);

  const bayNoteProps = form.getTextProps('bayNote');
  // The form revalidates on input only, so a fix that arrives later must clear this error.
  const isErrorObsolete = pin !== null && bayNoteProps.error === parkingStrings.bayNoteRequired;
  return {
    pin,
    setPlacedCoordinate,
    bayNoteProps: isErrorObsolete ? { ...bayNoteProps, error: undefined } : bayNoteProps,
    submitForm: form.submit,
  };
}
