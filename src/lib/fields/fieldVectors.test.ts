import vectorFile from '../../../testdata/field-vectors.json';
import type { Condition, FieldValues, FormField } from '../../api/api.types';
import { evaluateForm, matchesPattern, validateFormValues } from '.';
import { matchesCondition } from './conditions';

type VectorField = Omit<FormField, 'label' | 'required' | 'readOnly' | 'columns'> & {
  required?: boolean;
  columns?: VectorField[];
};

interface FieldVectors {
  values: { field: Omit<VectorField, 'key'>; cases: { value: unknown; error?: string }[] }[];
  patterns: { pattern: string; matching: string[]; notMatching: string[] }[];
  conditions: {
    cases: { condition: Condition; matching: FieldValues[]; notMatching: FieldValues[] }[];
  };
  forms: {
    fields: VectorField[];
    cases: {
      name: string;
      values: FieldValues;
      requiresValidation?: boolean;
      expectedValues?: FieldValues;
      expectedErrors?: Record<string, string>;
    }[];
  }[];
}

const vectors = vectorFile as FieldVectors;

function buildFormField({ columns, ...field }: VectorField): FormField {
  return {
    label: field.key,
    required: false,
    readOnly: false,
    ...field,
    columns: columns?.map(buildFormField),
  };
}

describe.each(vectors.values)('field $field', ({ field, cases }) => {
  it.each(cases)('validates $value', ({ value, error }) => {
    const fields = [buildFormField({ key: 'value', ...field })];

    expect(validateFormValues(fields, { value }, { requiresValidation: true }).value).toBe(error);
  });
});

it.each(vectors.patterns)('pattern $pattern', ({ pattern, matching, notMatching }) => {
  expect([...matching, ...notMatching].filter((text) => matchesPattern(pattern, text))).toEqual(matching);
});

it.each(vectors.conditions.cases)('condition $condition', ({ condition, matching, notMatching }) => {
  expect([...matching, ...notMatching].filter((values) => matchesCondition(condition, values))).toEqual(
    matching,
  );
});

describe.each(vectors.forms)('form %#', (form) => {
  const fields = form.fields.map(buildFormField);

  it.each(form.cases)('validates: $name', ({ values, requiresValidation = true, expectedErrors = {} }) => {
    expect(validateFormValues(fields, values, { requiresValidation })).toEqual(expectedErrors);
  });

  it.each(form.cases.filter((vector) => vector.expectedValues))('evaluates: $name', (vector) => {
    expect(evaluateForm(fields, vector.values).values).toEqual(vector.expectedValues);
  });
});
