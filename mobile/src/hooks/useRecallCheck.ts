import { actions, type Vehicle } from '@prepline/domain';
import { useMutation } from '@tanstack/react-query';
import { recallStrings } from '@/i18n/vehicles';
import { lookUpVehicle } from '@/services/api/lookup';
import { showToast } from '@/stores/showToast';
import { useMemberServices } from './useServices';
import { useSubmitAction } from './useSubmitAction';

const showFailure = () => showToast({ tone: 'danger', message: recallStrings.checkFailed });

/** Repeats the look-up online and stores its recall status. */
export function useRecallCheck(vehicle: Vehicle) {
  const { api } = useMemberServices();
  const submitAction = useSubmitAction();
  return useMutation({
    mutationFn: () => lookUpVehicle(api, vehicle.registration),
    onSuccess: ({ recallStatus }) =>
      recallStatus === 'unavailable'
        ? showFailure()
        : submitAction(actions.updateVehicle(vehicle.id, { recallStatus })),
    onError: showFailure,
  });
}
