import type { Condition, FieldValues } from '../../api/api.types';
import { isEmptyValue } from './fieldValues';

function isEqualValue(actual: unknown, expected: unknown): boolean {
  return isEmptyValue(actual) ? expected === false : actual === expected;
}

/** Orders two numbers or two dates. NaN, for any other pair, fails every comparison. */
function compareValues(actual: unknown, expected: unknown): number {
  if (typeof actual === 'number' && typeof expected === 'number') return actual - expected;
  if (typeof actual !== 'string' || typeof expected !== 'string' || isEmptyValue(actual)) return NaN;
  if (actual === expected) return 0;
  return actual < expected ? -1 : 1;
}

/** An empty field equals only `false`, and is neither greater nor less than any value. */
export function matchesCondition(condition: Condition, values: FieldValues): boolean {
  if (condition.all) return condition.all.every((operand) => matchesCondition(operand, values));
  if (condition.any) return condition.any.some((operand) => matchesCondition(operand, values));
  const actual = condition.field === undefined ? undefined : values[condition.field];
  const expected = condition.value;
  switch (condition.operator) {
    case 'isEmpty':
      return isEmptyValue(actual) === (expected !== false);
    case 'eq':
      return isEqualValue(actual, expected);
    case 'ne':
      return !isEqualValue(actual, expected);
    case 'in':
      return Array.isArray(expected) && expected.some((candidate) => isEqualValue(actual, candidate));
    case 'gt':
      return compareValues(actual, expected) > 0;
    case 'gte':
      return compareValues(actual, expected) >= 0;
    case 'lt':
      return compareValues(actual, expected) < 0;
    case 'lte':
      return compareValues(actual, expected) <= 0;
    default:
      return false;
  }
}

/** The keys of the fields that a condition reads. */
export function listConditionKeys(condition: Condition | undefined): string[] {
  if (condition === undefined) return [];
  if (condition.field !== undefined) return [condition.field];
  return (condition.all ?? condition.any ?? []).flatMap(listConditionKeys);
}
