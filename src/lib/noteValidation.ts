import type { Path } from '../api/api.types';
import { validateFieldValue } from './fields';

/** The server's limit on a comment, a reason and a delegation note. */
const MAX_NOTE_LENGTH = 4000;

/** Returns the error text for a note that is too long. */
export function validateNoteLength(text: string): string | undefined {
  return validateFieldValue(
    {
      key: 'note',
      label: 'Note',
      type: 'text',
      required: false,
      readOnly: false,
      maxLength: MAX_NOTE_LENGTH,
    },
    text.trim(),
  );
}

export function validateComment(comment: string, path: Path): string | undefined {
  if (path.requiresComment && comment.trim() === '') return `Add a comment to choose “${path.name}”`;
  return validateNoteLength(comment);
}
