import type { DamageArea, Vehicle } from '@prepline/domain';
import { AppText, Badge, Button } from '@/components/ui';
import type { DamageReview } from '@/hooks/damage/useDamageReview';
import { useIsManager, useSettings } from '@/hooks/useWorkspaceState';
import { reviewStrings } from '@/i18n/damage';
import { quoteRepair } from '@/lib/damage/damageFields';
import { hasOpenRepair, listConfirmedDamage } from '@/lib/damage/damageItems';
import { DRAFT_FIELDS_KEY, type ReviewItem } from '@/lib/damage/damageReview';
import { openSheet } from '@/stores/sheetStore';
import { AreaSheet } from './AreaSheet';
import { CarDiagram } from './CarDiagram';
import { DamageItemCard } from './DamageItemCard';
import { DamageItemSheet } from './DamageItemSheet';

interface ReviewItemListProps {
  vehicle: Vehicle;
  review: DamageReview;
  isEditable: boolean;
}

/** A manager edits every item. A process user picks one item, and changes the others by correcting the note. */
export function ReviewItemList({ vehicle, review, isEditable }: ReviewItemListProps) {
  const settings = useSettings();
  const isManager = useIsManager();
  const { items, saveItem, removeItem } = review;
  const firstItemNumber = listConfirmedDamage(vehicle).length + 1;
  const canEditItem = ({ key }: ReviewItem) => isEditable && (isManager || key === DRAFT_FIELDS_KEY);
  const canAddItem = isEditable && (isManager || !items.some(canEditItem));

  function editItem({ key, fields, isSeverityAssumed }: ReviewItem): void {
    openSheet(
      <DamageItemSheet
        initialFields={fields}
        isSeverityAssumed={isSeverityAssumed}
        onSave={(editedFields) => saveItem(editedFields, key)}
        onRemove={isManager ? () => removeItem(key) : undefined}
      />,
    );
  }

  function addItem(area: DamageArea): void {
    openSheet(<DamageItemSheet initialFields={{ area }} onSave={saveItem} />);
  }

  function handleAreaPress(area: DamageArea): void {
    const markedItem = items.find((item) => item.fields.area === area && canEditItem(item));
    if (markedItem) editItem(markedItem);
    else addItem(area);
  }

  return (
    <>
      <CarDiagram
        markers={items.map(({ fields }, index) => ({ ...fields, itemNumber: firstItemNumber + index }))}
        onPressArea={canAddItem ? handleAreaPress : undefined}
      />
      {canAddItem && items.length === 0 && (
        <AppText tone="secondary" isCentred>
          {reviewStrings.pickHint}
        </AppText>
      )}
      {items.map((item, index) => (
        <DamageItemCard
          key={item.key}
          itemNumber={firstItemNumber + index}
          fields={item.fields}
          quote={quoteRepair(settings, item.fields)}
          isSeverityAssumed={item.isSeverityAssumed}
          jobBadge={
            hasOpenRepair(vehicle, item.fields) && (
              <Badge tone="warning" icon="warning" label={reviewStrings.alreadyRecorded} />
            )
          }
          icon="edit"
          onPress={canEditItem(item) ? () => editItem(item) : undefined}
        />
      ))}
      {canAddItem && (
        <Button
          variant="secondary"
          size="standard"
          icon={items.length > 0 ? 'add' : 'list'}
          label={items.length > 0 ? reviewStrings.addAnother : reviewStrings.addItem}
          onPress={() => openSheet(<AreaSheet onSelect={addItem} />)}
        />
      )}
    </>
  );
}
