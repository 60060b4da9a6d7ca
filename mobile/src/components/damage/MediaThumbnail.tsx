import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui';
import { RADIUS } from '@/constants/theme';
import { useMediaSource } from '@/hooks/damage/useMediaSource';
import { useSyncStatus } from '@/hooks/sync/useSyncStatus';
import { useTheme } from '@/hooks/useTheme';
import type { DamageMedia } from '@/lib/damage/damageMedia';

const MEDIA_ICONS = { photo: 'photo', audio: 'microphone', video: 'video' } as const;

function ThumbnailImage({ photo }: { photo: DamageMedia }) {
  const { source, reportFailure } = useMediaSource(photo, true);
  return (
    source && (
      <Image
        source={source}
        accessibilityLabel=""
        contentFit="cover"
        onError={reportFailure}
        style={StyleSheet.absoluteFill}
      />
    )
  );
}

/** Decorative. Shows the kind's icon for a recording, and for a photo until it loads. */
export function MediaThumbnail({ media, size }: { media: DamageMedia; size: number }) {
  const theme = useTheme();
  const isOnline = useSyncStatus((status) => status.failure === null);
  return (
    <View
      aria-hidden
      style={[styles.tile, { width: size, height: size, backgroundColor: theme.background, borderColor: theme.border }]}
    >
      <Icon name={MEDIA_ICONS[media.kind]} size={24} tone={media.kind === 'photo' ? 'secondary' : 'action'} />
      {/* The key makes a photo that failed offline load again when the connection returns. */}
      {media.kind === 'photo' && <ThumbnailImage key={`${media.id}/${isOnline}`} photo={media} />}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.control,
    borderWidth: 1,
  },
});
