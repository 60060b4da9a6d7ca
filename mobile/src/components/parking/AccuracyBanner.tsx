import { Banner } from '@/components/ui';
import { useAdapters } from '@/hooks/useServices';
import { locationStrings, parkingStrings } from '@/i18n/parking';
import { formatAccuracy } from '@/lib/parking/parkingText';
import { isAccuracyPoor } from '@/lib/parking/positionFix';

/** `accuracyM` is null for a pin that the user placed. */
export function AccuracyBanner({ accuracyM }: { accuracyM: number | null }) {
  const moveHint = useAdapters().SatelliteMap ? parkingStrings.moveHint : undefined;
  if (accuracyM === null)
    return <Banner tone="action" icon="parking" message={parkingStrings.placedByHand} detail={moveHint} />;
  const accuracy = formatAccuracy(accuracyM);
  return isAccuracyPoor(accuracyM) ? (
    <Banner
      tone="warning"
      message={locationStrings.formatWeakSignal(accuracy)}
      detail={parkingStrings.weakSignalHint}
    />
  ) : (
    <Banner tone="success" message={locationStrings.formatAccurate(accuracy)} detail={moveHint} />
  );
}
