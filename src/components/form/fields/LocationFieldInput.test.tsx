import { act, screen } from '@testing-library/react-native';

import { buildField, FormFixture, pressControl } from '../../../../dev/testing/FormFixture';
import { LOCATION_TIMEOUT_MS } from '../../../hooks/useLocationCapture';

const fixture = new FormFixture();
const CAPTURE_BUTTON = 'Site, Use my location';

beforeEach(() => fixture.openTask([buildField('Site', 'location')]));
afterEach(() => void jest.useRealTimers());

it('stores a fix when the user taps', async () => {
  await pressControl(CAPTURE_BUTTON);
  expect(await screen.findByText('51.9490, 4.1453')).toBeOnTheScreen();
  expect(fixture.drafts[0]?.values).toEqual({
    site: { lat: 51.949, lon: 4.1453, accuracyM: 8, capturedAt: expect.any(String) },
  });
});

it.each([
  ['stale', /more than 30 seconds old/],
  ['weak', /isn’t accurate to 100 m/],
  ['off', /switched off on this device/],
] as const)('stores nothing and offers a retry when the signal is %s', async (signal, message) => {
  fixture.services.location.state.signal = signal;
  await pressControl(CAPTURE_BUTTON);
  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  expect(fixture.drafts).toEqual([]);
});

it('offers no path while it waits for a fix', async () => {
  jest.useFakeTimers();
  fixture.services.location.state.signal = 'none';
  await pressControl(CAPTURE_BUTTON);
  expect(screen.getByRole('button', { name: 'Submit' })).toBeDisabled();
});

it('times out when no fix arrives', async () => {
  fixture.services.location.state.signal = 'none';
  jest.useFakeTimers();
  await pressControl(CAPTURE_BUTTON);
  await act(() => jest.advanceTimersByTimeAsync(LOCATION_TIMEOUT_MS));
  expect(screen.getByText(/Your location couldn’t be found/)).toBeOnTheScreen();
});

it.each(['denied', 'approximate'] as const)(
  'links to the settings when the permission is %s',
  async (permission) => {
    fixture.services.location.state.permission = permission;
    await pressControl(CAPTURE_BUTTON);
    await pressControl('Open settings');
    expect(fixture.services.systemSettings.getOpenCount()).toBe(1);
  },
);
