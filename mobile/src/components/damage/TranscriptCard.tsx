import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, Card, Column, IconButton, Row } from '@/components/ui';
import { SPACING } from '@/constants/theme';
import { damageStrings, reviewStrings } from '@/i18n/damage';
import { mediaStrings } from '@/i18n/media';
import type { DamageMedia } from '@/lib/damage/damageMedia';
import { PlayRecordingButton } from './PlayRecordingButton';

interface TranscriptCardProps {
  transcript: string | null;
  recording: DamageMedia | undefined;
  /** Shown when there is no transcript, in place of the kind of recording. */
  placeholder?: string;
  onEdit?: () => void;
  children?: ReactNode;
}

/** Renders nothing when there is neither a note nor a recording. */
export function TranscriptCard({ transcript, recording, placeholder, onEdit, children }: TranscriptCardProps) {
  const text = transcript
    ? damageStrings.formatQuotation(transcript)
    : recording && (placeholder ?? mediaStrings.kinds[recording.kind]);
  if (!text) return null;
  return (
    <Card>
      <Row gap="md">
        {recording && <PlayRecordingButton key={recording.id} recording={recording} />}
        <AppText variant={transcript ? 'body' : 'bodyStrong'} isFlexible selectable>
          {text}
        </AppText>
        {onEdit && (
          <Column style={styles.editButton}>
            <IconButton
              isPlain
              icon="edit"
              tone="action"
              label={transcript ? reviewStrings.editNote : reviewStrings.addNote}
              onPress={onEdit}
            />
          </Column>
        )}
      </Row>
      {children}
    </Card>
  );
}

// Aligns the icon with those of the item cards below.
const styles = StyleSheet.create({ editButton: { marginHorizontal: -SPACING.md } });
