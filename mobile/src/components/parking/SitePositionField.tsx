import { useEffect, useEffectEvent, useState } from 'react';
import { Banner, Button, Column, Field } from '@/components/ui';
import { usePosition } from '@/hooks/parking/usePosition';
import { sitePositionStrings } from '@/i18n/parking';
import type { Coordinate } from '@/lib/parking/geodesy';
import { formatCoordinate } from '@/lib/parking/parkingText';
import { selectLatestFix } from '@/lib/parking/positionFix';
import { PositionStatusCard } from './PositionStatusCard';

/** Runs the sensors while mounted. A site is far larger than the error of a fix, so the first fresh one is enough. */
function PositionReader({ onRead }: { onRead: (position: Coordinate) => void }) {
  const position = usePosition(selectLatestFix);
  const { fix } = position;
  const reportPosition = useEffectEvent(onRead);
  useEffect(() => {
    if (fix) reportPosition({ lat: fix.lat, lng: fix.lng });
  }, [fix]);
  return <PositionStatusCard position={position} />;
}

interface SitePositionFieldProps {
  value: Coordinate | null;
  onChange: (position: Coordinate) => void;
}

export function SitePositionField({ value, onChange }: SitePositionFieldProps) {
  const [isReading, setIsReading] = useState(false);

  function acceptPosition(position: Coordinate): void {
    setIsReading(false);
    onChange(position);
  }

  return (
    <Field label={sitePositionStrings.label} hint={sitePositionStrings.hint}>
      <Column gap="sm">
        {value && <Banner tone="success" icon="parking" message={formatCoordinate(value)} />}
        {isReading ? (
          <PositionReader onRead={acceptPosition} />
        ) : (
          <Button
            label={sitePositionStrings.locate}
            icon="locate"
            variant="secondary"
            size="standard"
            onPress={() => setIsReading(true)}
          />
        )}
      </Column>
    </Field>
  );
}
