import { noteSchema } from '@prepline/domain';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { useForm } from '@/hooks/forms/useForm';
import { commonStrings } from '@/i18n/common';
import { closeSheet } from '@/stores/sheetStore';
import { Button } from './Button';
import { Chip } from './Chip';
import { Sheet } from './Sheet';
import { Row } from './Stack';
import { TextField } from './TextField';

const reasonFormSchema = z.object({ reason: noteSchema });

interface ReasonSheetProps {
  title: string;
  subtitle?: string;
  confirmLabel: string;
  /** Common reasons, offered as one-tap choices. */
  suggestions: readonly string[];
  isDestructive?: boolean;
  children?: ReactNode;
  /** True when `children` hold edits that closing would discard. */
  hasUnsavedInput?: boolean;
  /** The sheet closes when this resolves to true. */
  onSubmit: (reason: string) => Promise<boolean>;
}

export function ReasonSheet({
  title,
  subtitle,
  confirmLabel,
  suggestions,
  isDestructive,
  children,
  hasUnsavedInput,
  onSubmit,
}: ReasonSheetProps) {
  const form = useForm({
    schema: reasonFormSchema,
    initialValues: { reason: '' },
    async onSubmit({ reason }) {
      const isSaved = await onSubmit(reason);
      if (isSaved) closeSheet();
      return isSaved;
    },
  });
  const { reason } = form.values;
  const error = form.getError('reason');

  return (
    <Sheet
      title={title}
      subtitle={subtitle}
      hasUnsavedInput={hasUnsavedInput || (form.isDirty && !suggestions.includes(reason))}
      footer={<Button label={confirmLabel} variant={isDestructive ? 'danger' : 'primary'} onPress={form.submit} />}
    >
      {children}
      <Row isWrapping>
        {suggestions.map((suggestion) => (
          <Chip
            key={suggestion}
            label={suggestion}
            isSelected={suggestion === reason}
            onPress={() => form.setValue('reason', suggestion)}
          />
        ))}
      </Row>
      <TextField
        label={commonStrings.reason}
        multiline
        {...form.getTextProps('reason')}
        error={error && reason.trim() === '' ? commonStrings.reasonRequired : error}
      />
    </Sheet>
  );
}
