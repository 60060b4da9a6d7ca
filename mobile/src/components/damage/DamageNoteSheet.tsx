import { classifyTranscript, MAX_NOTE_LENGTH, noteSchema } from '@prepline/domain';
import { z } from 'zod';
import { Button, ListGroup, ListRow, Sheet, TextField } from '@/components/ui';
import { useForm } from '@/hooks/forms/useForm';
import { commonStrings } from '@/i18n/common';
import { getAreaLabel, getDamageTypeLabel, getSeverityLabel, reviewStrings } from '@/i18n/damage';
import { joinDetails } from '@/lib/text';
import { closeSheet } from '@/stores/sheetStore';

const noteFormSchema = z.object({ transcript: noteSchema });

interface DamageNoteSheetProps {
  transcript: string | null;
  subtitle?: string;
  /** The sheet closes when this resolves to true. */
  onSave: (transcript: string) => Promise<boolean>;
}

/** Writes a note or corrects a transcript, listing the damage that it describes as the user types. */
export function DamageNoteSheet({ transcript, subtitle, onSave }: DamageNoteSheetProps) {
  const form = useForm({
    schema: noteFormSchema,
    initialValues: { transcript: transcript ?? '' },
    async onSubmit(fields) {
      const isSaved = await onSave(fields.transcript);
      if (isSaved) closeSheet();
      return isSaved;
    },
  });
  const findings = classifyTranscript(form.values.transcript.slice(0, MAX_NOTE_LENGTH));

  return (
    <Sheet
      title={transcript ? reviewStrings.editNote : reviewStrings.addNote}
      subtitle={subtitle}
      hasUnsavedInput={form.isDirty}
      footer={<Button label={commonStrings.save} onPress={form.submit} />}
    >
      <TextField
        autoFocus
        multiline
        label={reviewStrings.note}
        placeholder={reviewStrings.notePlaceholder}
        hint={findings.length === 0 ? reviewStrings.noteHint : undefined}
        {...form.getTextProps('transcript')}
      />
      <ListGroup title={reviewStrings.formatFoundCount(findings.length)}>
        {findings.map(({ area, damageType, severity, isSeverityAssumed }, index) => (
          <ListRow
            key={index}
            icon="damage"
            title={getAreaLabel(area)}
            subtitle={joinDetails(getDamageTypeLabel(damageType), !isSeverityAssumed && getSeverityLabel(severity))}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
