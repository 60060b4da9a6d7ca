import { useEventListener } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { StyleSheet } from 'react-native';
import type { VideoPlayerProps } from './types';

export function VideoPlayer({ source, onError }: VideoPlayerProps) {
  const player = useVideoPlayer(source, (newPlayer) => newPlayer.play());
  useEventListener(player, 'statusChange', ({ status }) => {
    if (status === 'error') onError();
  });
  return <VideoView player={player} nativeControls contentFit="contain" style={styles.video} />;
}

const styles = StyleSheet.create({ video: { flex: 1 } });
