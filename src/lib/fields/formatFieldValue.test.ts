import { runInThisContext } from 'node:vm';

import type { FieldType } from '../../api/api.types';
import { formatFieldValue } from './formatFieldValue';

const people = [{ id: 'user-1', displayName: 'Mira Okafor' }];
const location = { lat: 53.54, lon: 9.98, accuracyM: 7.6, capturedAt: '2027-03-01T08:00:00Z' };

describe('formatFieldValue', () => {
  it.each<[FieldType, unknown, string]>([
    ['text', '<b>x</b>', '<b>x</b>'],
    ['text', null, ''],
    ['number', 0, '0'],
    ['boolean', false, 'No'],
    ['person', 'user-1', 'Mira Okafor'],
    ['person', 'user-2', 'Unknown person'],
    ['location', location, '53.54000, 9.98000 (±8 m)'],
    ['attachment', ['file-1'], '1 file'],
    ['table', [{}, {}], '2 rows'],
  ])('formats the %s value %j as %j', (type, value, expected) => {
    expect(formatFieldValue({ type }, value, { people, locale: 'en' })).toBe(expected);
  });

  describe('on a device far from UTC', () => {
    // Jest gives tests a copy of process.env; only the original changes the time zone.
    const environment = runInThisContext('process.env') as NodeJS.ProcessEnv;
    const originalTimeZone = environment.TZ;

    afterEach(() => {
      if (originalTimeZone === undefined) delete environment.TZ;
      else environment.TZ = originalTimeZone;
    });

    it.each([
      ['America/Los_Angeles', 480],
      ['Pacific/Auckland', -780],
    ])('shows 2027-03-01 as 1 March in %s', (timeZone, offsetMinutes) => {
      environment.TZ = timeZone;

      expect(new Date('2027-03-01').getTimezoneOffset()).toBe(offsetMinutes);
      expect(formatFieldValue({ type: 'date' }, '2027-03-01')).toBe('1 Mar 2027');
    });
  });
});
