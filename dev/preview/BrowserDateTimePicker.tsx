import { useState } from 'react';
import { Button } from '@/components/ui';
import type { DateTimePickerProps } from '@/device/types';
import { commonStrings } from '@/i18n/common';

const INPUT_STYLE = {
  height: 52,
  padding: '0 14px',
  font: '16px system-ui',
  border: '1px solid #94a3b8',
  borderRadius: 12,
};

export function BrowserDateTimePicker({ mode, label, value, onConfirm, onClear }: DateTimePickerProps) {
  const [text, setText] = useState(value);
  return (
    <>
      <input
        type={mode}
        aria-label={label}
        value={text}
        onChange={(event) => setText(event.target.value)}
        style={INPUT_STYLE}
      />
      <Button label={commonStrings.done} isDisabled={text === ''} onPress={() => onConfirm(text)} />
      {onClear && <Button variant="text" label={commonStrings.clear} onPress={onClear} />}
    </>
  );
}
