import { countNoteCharacters, MAX_CANCEL_NOTE_LENGTH, MIN_CANCEL_NOTE_LENGTH, type CancelReason } from '@arribo/core';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TextField } from '../../ui/TextField';

const NOTE_LIMITS = { min: MIN_CANCEL_NOTE_LENGTH, max: MAX_CANCEL_NOTE_LENGTH };

export interface CancelFormValues {
  reason: CancelReason | null;
  note: string;
}

export function NoteField({ control }: { control: Control<CancelFormValues> }) {
  const { t } = useTranslation();

  function validateNote(note: string, { reason }: CancelFormValues) {
    if (reason !== 'other') return true;
    const length = countNoteCharacters(note);
    if (length < MIN_CANCEL_NOTE_LENGTH) return t('cancel.noteTooShort', NOTE_LIMITS);
    return length <= MAX_CANCEL_NOTE_LENGTH || t('cancel.noteTooLong', NOTE_LIMITS);
  }

  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name: 'note', rules: { validate: validateNote } });

  return (
    <TextField
      ref={ref}
      label={t('cancel.noteLabel')}
      hint={t('cancel.noteHint', NOTE_LIMITS)}
      counter={`${countNoteCharacters(value)}/${MAX_CANCEL_NOTE_LENGTH}`}
      value={value}
      onChangeText={onChange}
      error={error?.message}
      autoFocus
      multiline
      returnKeyType="done"
      submitBehavior="blurAndSubmit"
    />
  );
}
