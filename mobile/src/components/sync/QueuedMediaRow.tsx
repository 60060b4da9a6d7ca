import { StyleSheet, View } from 'react-native';
import { MediaThumbnail } from '@/components/damage/MediaThumbnail';
import { Badge, ListRow, ProgressBar } from '@/components/ui';
import { SPACING } from '@/constants/theme';
import { useUploadProgress } from '@/hooks/sync/useMediaQueue';
import { mediaStrings } from '@/i18n/media';
import { joinDetails } from '@/lib/text';
import { formatRegistration } from '@/lib/vehicles/vehicleText';
import type { QueuedMedia } from '@/types/media';

export function QueuedMediaRow({ entry }: { entry: QueuedMedia }) {
  const { id, kind, registration, sizeBytes, isUploaded, refusalCode } = entry;
  const fraction = useUploadProgress(id);

  function renderStatus() {
    if (refusalCode) return null;
    if (isUploaded) return <Badge tone="success" label={mediaStrings.sent} />;
    if (fraction === undefined) return <Badge label={mediaStrings.waiting} />;
    return <Badge tone="action" label={mediaStrings.formatPercentage(fraction)} />;
  }

  return (
    <View>
      <ListRow
        leading={<MediaThumbnail size={48} media={{ id, kind, queuedEntry: entry, isAvailable: true }} />}
        title={mediaStrings.kinds[kind]}
        subtitle={joinDetails(formatRegistration(registration), mediaStrings.formatSize(sizeBytes))}
        trailing={renderStatus()}
      />
      {fraction !== undefined && (
        <View style={styles.progress}>
          <ProgressBar label={mediaStrings.uploading} fraction={fraction} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ progress: { paddingBottom: SPACING.md } });
