import { formatCount } from '../formatCount';

/** Messages shown at a field. They equal the server's. */
export const FIELD_MESSAGES = {
  required: 'This field is required',
  invalidText: 'Enter text',
  invalidCharacter: 'This contains a character that cannot be saved',
  textMismatch: 'This is not in the expected format',
  scanMismatch: 'Code does not match this field',
  invalidNumber: 'Enter a valid number',
  tooManyDigits: 'Use at most 15 digits',
  notInteger: 'Enter a whole number',
  invalidDate: 'Enter a valid date',
  invalidChoice: 'Choose one of the options',
  invalidBoolean: 'Choose yes or no',
  invalidPerson: 'Choose a person',
  invalidLocation: 'Record the location again',
  invalidAttachment: 'Attach the files again',
  invalidTable: 'Enter the rows again',
  tooLong: (maxLength: number) => `Use at most ${formatCount(maxLength, 'character')}`,
  tooManyDecimalPlaces: (decimalPlaces: number) =>
    `Use at most ${formatCount(decimalPlaces, 'decimal place')}`,
  belowMinimum: (minimum: string) => `Enter ${minimum} or more`,
  aboveMaximum: (maximum: string) => `Enter ${maximum} or less`,
  tooManyAttachments: (limit: number) => `Attach at most ${limit} files`,
  tooManyRows: (limit: number) => `Use at most ${limit} rows`,
  tooManyRowsInForm: (limit: number) => `Use at most ${limit} rows in all tables together`,
  invalidCell: (rowIndex: number, label: string, message: string) =>
    `Row ${rowIndex + 1}, ${label}: ${message}`,
} as const;
