import type { Vehicle } from '@prepline/domain';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { Banner, Button, ListGroup, ListRow, Row, Sheet, SwitchRow } from '@/components/ui';
import { useToday } from '@/hooks/useNow';
import { useRecordPhotos } from '@/hooks/vehicles/useRecordPhotos';
import { useAdapters } from '@/hooks/useServices';
import { useSettings, useVehicle, useWorkspace } from '@/hooks/useWorkspaceState';
import { recordStrings } from '@/i18n/records';
import { listConfirmedDamage } from '@/lib/damage/damageItems';
import { hasPendingUploads, listCompletedJobs } from '@/lib/preparationRecord/recordContents';
import { renderPreparationRecord } from '@/lib/preparationRecord/renderPreparationRecord';
import { joinDetails } from '@/lib/text';
import { formatRegistration, formatVehicleName } from '@/lib/vehicles/vehicleText';

export function PrintRecordSheet({ vehicle: initialVehicle }: { vehicle: Vehicle }) {
  const vehicle = useVehicle(initialVehicle.id) ?? initialVehicle;
  const workspace = useWorkspace();
  const settings = useSettings();
  const today = useToday();
  const { printHtml, sharePdf } = useAdapters();
  const { photoUris, photoCount, missingCount, isLoading, retryPhotos } = useRecordPhotos(vehicle);
  const [hasCosts, setHasCosts] = useState(false);
  const jobCount = listCompletedJobs(vehicle).length;
  const damageCount = listConfirmedDamage(vehicle).length;

  const output = useMutation({
    mutationFn(target: 'print' | 'share') {
      const html = renderPreparationRecord({ vehicle, workspace, settings, hasCosts, photoUris, today });
      return target === 'print' ? printHtml(html) : sharePdf(html, recordStrings.formatFileName(vehicle.registration));
    },
  });
  const getButtonProps = (target: 'print' | 'share') => ({
    label: recordStrings[target],
    icon: target,
    isFlexible: true,
    isDisabled: isLoading,
    isInert: output.isPending,
    isLoading: output.isPending && output.variables === target,
    onPress: () => output.mutate(target),
  });

  return (
    <Sheet
      title={recordStrings.title}
      subtitle={joinDetails(formatRegistration(vehicle.registration), formatVehicleName(vehicle))}
      footer={
        <Row isWrapping>
          <Button variant="secondary" {...getButtonProps('print')} />
          <Button {...getButtonProps('share')} />
        </Row>
      }
    >
      {output.isError && <Banner tone="danger" message={recordStrings.failed} />}
      {isLoading && <Banner icon="photo" message={recordStrings.loadingPhotos} />}
      {!isLoading && missingCount > 0 && (
        <Banner
          tone="warning"
          icon="offline"
          message={recordStrings.formatMissingPhotos(missingCount)}
          detail={recordStrings.missingPhotosDetail}
          onPress={retryPhotos}
        />
      )}
      {hasPendingUploads(vehicle) && <Banner icon="sync" message={recordStrings.awaitingUpload} />}
      <ListGroup>
        <ListRow
          icon="jobs"
          title={recordStrings.workDone}
          subtitle={jobCount > 0 ? recordStrings.formatJobCount(jobCount) : recordStrings.noWork}
        />
        <ListRow
          icon="damage"
          title={recordStrings.damage}
          subtitle={damageCount > 0 ? recordStrings.formatDamageCount(damageCount, photoCount) : recordStrings.noDamage}
        />
        <SwitchRow
          icon="money"
          title={recordStrings.includeCosts}
          subtitle={recordStrings.includeCostsDetail}
          isOn={hasCosts}
          onChange={setHasCosts}
        />
      </ListGroup>
    </Sheet>
  );
}
