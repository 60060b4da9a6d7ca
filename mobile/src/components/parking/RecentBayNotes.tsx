import { useState } from 'react';
import { Chip, Row } from '@/components/ui';
import { useVehicles } from '@/hooks/useWorkspaceState';
import { listRecentBayNotes } from '@/lib/parking/listRecentBayNotes';

interface RecentBayNotesProps {
  siteId: string;
  value: string;
  onChange: (bayNote: string) => void;
}

export function RecentBayNotes({ siteId, value, onChange }: RecentBayNotesProps) {
  const vehicles = useVehicles();
  // Listed once, so that a sync cannot reorder the chips during a tap.
  const [bayNotes] = useState(() => listRecentBayNotes(vehicles.values(), siteId));
  if (bayNotes.length === 0) return null;
  return (
    <Row isWrapping>
      {bayNotes.map((bayNote) => (
        <Chip
          key={bayNote}
          label={bayNote}
          isSelected={bayNote === value}
          onPress={() => onChange(bayNote === value ? '' : bayNote)}
        />
      ))}
    </Row>
  );
}
