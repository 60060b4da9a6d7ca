import type { Settings } from '@prepline/domain';
import { useState } from 'react';
import { Banner, Button, ChoiceRow, Field, ListGroup, SelectField, Sheet } from '@/components/ui';
import { useSiteFilter } from '@/hooks/useSiteFilter';
import { useSettings } from '@/hooks/useWorkspaceState';
import { importStrings } from '@/i18n/imports';
import { vehicleStrings } from '@/i18n/vehicles';
import { getDefaultSiteId, listSiteOptions, sortByName } from '@/lib/settingNames';
import type { ImportOptions } from '@/lib/stockImport';
import { listPlanProcesses } from '@/lib/vehicles/vehiclePlans';
import { closeSheet } from '@/stores/sheetStore';

type Preparation = Omit<ImportOptions, 'siteId'> & { id: string; title: string; subtitle: string };

function listPreparations(settings: Settings): Preparation[] {
  return [
    {
      id: 'ready',
      title: importStrings.alreadyReady,
      subtitle: importStrings.alreadyReadyDetail,
      prepPlanId: null,
      isReady: true,
    },
    ...sortByName(settings.prepPlans).map(({ id, name }) => ({
      id,
      title: name,
      subtitle: listPlanProcesses(settings, id)
        .map((process) => process.name)
        .join(', '),
      prepPlanId: id,
      isReady: false,
    })),
    {
      id: 'none',
      title: importStrings.decideLater,
      subtitle: importStrings.decideLaterDetail,
      prepPlanId: null,
      isReady: false,
    },
  ];
}

interface ImportOptionsSheetProps {
  vehicleCount: number;
  /** Called after the sheet closes. */
  onConfirm: (options: ImportOptions) => void;
}

export function ImportOptionsSheet({ vehicleCount, onConfirm }: ImportOptionsSheetProps) {
  const settings = useSettings();
  const [siteId, setSiteId] = useState(getDefaultSiteId(settings, useSiteFilter().siteIds));
  // Nothing is preselected, because a wrong prep plan would create jobs on every car.
  const [preparation, setPreparation] = useState<Preparation>();
  const [hasSubmitted, setHasSubmitted] = useState(false);

  function confirmImport(): void {
    setHasSubmitted(true);
    if (!preparation) return;
    closeSheet();
    onConfirm({ siteId, prepPlanId: preparation.prepPlanId, isReady: preparation.isReady });
  }

  const footer = (
    <>
      {hasSubmitted && !preparation && <Banner tone="danger" message={importStrings.preparationRequired} />}
      <Button label={importStrings.formatImport(vehicleCount)} onPress={confirmImport} />
    </>
  );
  return (
    <Sheet title={importStrings.title} footer={footer}>
      {settings.sites.length > 1 && (
        <SelectField
          label={vehicleStrings.site}
          options={listSiteOptions(settings)}
          value={siteId}
          onChange={setSiteId}
        />
      )}
      <Field label={importStrings.preparation}>
        <ListGroup>
          {listPreparations(settings).map((choice) => (
            <ChoiceRow
              key={choice.id}
              kind="radio"
              title={choice.title}
              subtitle={choice.subtitle}
              isSelected={choice.id === preparation?.id}
              onPress={() => setPreparation(choice)}
            />
          ))}
        </ListGroup>
      </Field>
    </Sheet>
  );
}
