import { damageAreaSchema, getAreaGroup, VEHICLE_SIDES, type DamageArea } from '@prepline/domain';
import { useState } from 'react';
import { Chip, Row, SegmentedControl, Sheet } from '@/components/ui';
import { getAreaLabel, getPartLabel, reviewStrings } from '@/i18n/damage';
import { closeSheet } from '@/stores/sheetStore';
import { CarDiagram } from './CarDiagram';

const SECTIONS = ['centre', ...VEHICLE_SIDES, 'inside'] as const;
const SEGMENTS = SECTIONS.map((value) => ({ value, label: reviewStrings.areaGroups[value] }));

function getSection(area: DamageArea): (typeof SECTIONS)[number] {
  if (getAreaGroup(area) === 'interior') return 'inside';
  return VEHICLE_SIDES.find((side) => area.startsWith(side)) ?? 'centre';
}

export function AreaSheet({ value, onSelect }: { value?: DamageArea; onSelect: (area: DamageArea) => void }) {
  const [section, setSection] = useState(value ? getSection(value) : 'centre');

  function selectArea(area: DamageArea): void {
    closeSheet();
    onSelect(area);
  }

  return (
    <Sheet title={reviewStrings.areaTitle}>
      <CarDiagram selectedArea={value} onPressArea={selectArea} />
      <SegmentedControl segments={SEGMENTS} value={section} onChange={setSection} />
      <Row isWrapping role="radiogroup" aria-label={reviewStrings.areaGroups[section]}>
        {damageAreaSchema.options
          .filter((area) => getSection(area) === section)
          .map((area) => (
            <Chip
              key={area}
              label={section === 'inside' ? getAreaLabel(area) : getPartLabel(area)}
              accessibilityLabel={getAreaLabel(area)}
              isSelected={area === value}
              onPress={() => selectArea(area)}
            />
          ))}
      </Row>
    </Sheet>
  );
}
