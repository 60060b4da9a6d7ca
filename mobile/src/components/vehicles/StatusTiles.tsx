import { useMemo } from 'react';
import { Banner, Row, StatTile } from '@/components/ui';
import { useToday } from '@/hooks/useNow';
import { useSiteVehicles } from '@/hooks/vehicles/useVehicleIndex';
import { vehicleStrings } from '@/i18n/vehicles';
import { matchesStatus, type StatusFilter } from '@/lib/vehicles/vehicleFilters';

const TILES = [
  { status: 'in_prep', tone: 'primary' },
  { status: 'overdue', tone: 'danger' },
  { status: 'ready', tone: 'success' },
] as const;

export function StatusTiles({
  value,
  onChange,
}: {
  value: StatusFilter | null;
  onChange: (status: StatusFilter | null) => void;
}) {
  const entries = useSiteVehicles();
  const today = useToday();
  const tiles = useMemo(
    () =>
      TILES.map((tile) => ({
        ...tile,
        count: entries.filter((entry) => matchesStatus(entry, tile.status, today)).length,
      })),
    [entries, today],
  );
  // These vehicles are neither in prep nor ready, so the tiles alone would not add up to the list.
  const unassignedCount = useMemo(
    () => entries.filter(({ vehicle }) => vehicle.status === 'checked_in').length,
    [entries],
  );
  return (
    <>
      <Row align="stretch" isWrapping>
        {tiles.map(({ status, tone, count }) => (
          <StatTile
            key={status}
            value={count.toLocaleString('en-GB')}
            label={vehicleStrings.statuses[status]}
            tone={count > 0 ? tone : 'primary'}
            isSelected={value === status}
            onPress={() => onChange(value === status ? null : status)}
          />
        ))}
      </Row>
      {unassignedCount > 0 && value !== 'checked_in' && (
        <Banner
          icon="process"
          message={vehicleStrings.formatUnassigned(unassignedCount)}
          onPress={() => onChange('checked_in')}
        />
      )}
    </>
  );
}
