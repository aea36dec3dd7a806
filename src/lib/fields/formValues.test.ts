import type { FormField } from '../../api/api.types';
import { buildSubmissionValues, validateFormValues } from './formValues';

function createField(key: string, overrides: Partial<FormField> = {}): FormField {
  return { key, label: key, type: 'text', required: false, readOnly: false, ...overrides };
}

describe('buildSubmissionValues', () => {
  it('sends null for an emptied field', () => {
    expect(buildSubmissionValues([createField('note')], { note: ' ' })).toEqual({ note: null });
  });

  it('omits read-only fields and values that are not on the form', () => {
    const fields = [createField('subject', { readOnly: true })];

    expect(buildSubmissionValues(fields, { subject: 'Pallets', removed: 1 })).toEqual({});
  });

  it('omits a hidden field', () => {
    const fields = [createField('note', { visibleWhen: { field: 'isUrgent', operator: 'eq', value: true } })];

    expect(buildSubmissionValues(fields, { isUrgent: false, note: 'Today' })).toEqual({});
  });

  it('sends only the editable columns of a row', () => {
    const columns = [
      createField('quantity', { type: 'number' }),
      createField('square', { type: 'number', product: ['quantity', 'quantity'] }),
    ];

    const values = buildSubmissionValues([createField('items', { type: 'table', columns })], {
      items: [{ rowId: 'a', quantity: 2, square: 4 }],
    });

    expect(values).toEqual({ items: [{ quantity: 2 }] });
  });
});

describe('validateFormValues', () => {
  it('ignores the stored value of a read-only field', () => {
    const fields = [createField('subject', { readOnly: true, maxLength: 1 })];

    expect(validateFormValues(fields, { subject: 'Pallets' }, { requiresValidation: true })).toEqual({});
  });
});
