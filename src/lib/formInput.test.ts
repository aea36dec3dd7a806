import type { FormField } from '../api/api.types';
import { findFirstErrorKey, mergeEnteredValues, pickChangedValues } from './formInput';

const flags = { label: '', required: false, readOnly: false };
const FIELDS: FormField[] = [
  { ...flags, key: 'subject', type: 'text' },
  { ...flags, key: 'items', type: 'table' },
  { ...flags, key: 'budget', type: 'number', readOnly: true },
];

describe('mergeEnteredValues', () => {
  it('keeps a cleared field empty', () => {
    expect(mergeEnteredValues(FIELDS, { subject: 'Desks' }, { subject: null }).subject).toBeNull();
  });

  it('ignores an entered value for a field that is now read-only', () => {
    expect(mergeEnteredValues(FIELDS, { budget: 100 }, { budget: 999 }).budget).toBe(100);
  });

  it('gives no rows to a field that has become a table', () => {
    expect(mergeEnteredValues(FIELDS, {}, { items: 'two desks' }).items).toEqual([]);
  });
});

describe('pickChangedValues', () => {
  it('treats every kind of empty value as unchanged from an absent one', () => {
    expect(pickChangedValues(FIELDS, {}, { subject: '', items: [] })).toEqual({});
  });
});

describe('findFirstErrorKey', () => {
  it.each([
    [['items', 'subject'], 'subject'],
    [['items', 'items.10.price', 'items.2.price'], 'items.2'],
    [['$comment', 'items'], 'items'],
    [['$comment'], '$comment'],
    [[], undefined],
  ])('among %j finds %s', (keys, expected) => {
    expect(findFirstErrorKey(FIELDS, Object.fromEntries(keys.map((key) => [key, 'Invalid'])))).toBe(expected);
  });
});
