import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Column, Row } from '@/components/ui';
import { MAX_VOICE_SECONDS } from '@/constants/capture';
import { RADIUS } from '@/constants/theme';
import type { VoiceRecorder } from '@/device/capture/types';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';
import { useTheme } from '@/hooks/useTheme';
import { formatTimer } from '@/lib/time';

const SAMPLE_INTERVAL_MS = 100;
const BAR_COUNT = 36;
const BAR_WIDTH = 4;
/** Quieter than this draws as silence. */
const FLOOR_DB = -55;

/** The elapsed time and the recent input levels. It polls the recorder, so nothing else re-renders. */
export function LevelMeter({ isRecording, getStatus }: { isRecording: boolean } & Pick<VoiceRecorder, 'getStatus'>) {
  const theme = useTheme();
  const isShortWindow = useIsShortWindow();
  const height = isShortWindow ? 32 : 80;
  const [{ durationMs, levels }, setReading] = useState({ durationMs: 0, levels: [] as number[] });

  useEffect(() => {
    if (!isRecording) return;
    const timer = setInterval(() => {
      const status = getStatus();
      const level = Math.min(1, Math.max(0, 1 - status.levelDb / FLOOR_DB));
      setReading((reading) => ({
        durationMs: status.durationMs,
        levels: [...reading.levels, level].slice(-BAR_COUNT),
      }));
    }, SAMPLE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isRecording, getStatus]);

  return (
    <Column gap={isShortWindow ? 'none' : 'lg'}>
      <Row accessible role="timer" align="baseline" justify="center">
        <AppText variant="display">{formatTimer(durationMs)}</AppText>
        <AppText tone="secondary">/ {formatTimer(MAX_VOICE_SECONDS * 1000)}</AppText>
      </Row>
      <Row aria-hidden gap="xs" justify="center" style={{ height }}>
        {Array.from({ length: BAR_COUNT }, (_, index) => (
          <View
            key={index}
            style={[
              styles.bar,
              {
                height: (levels[index] ?? 0) * height,
                backgroundColor: index < levels.length ? theme.actionFill : theme.borderStrong,
              },
            ]}
          />
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({ bar: { width: BAR_WIDTH, minHeight: BAR_WIDTH, borderRadius: RADIUS.pill } });
