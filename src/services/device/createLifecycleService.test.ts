import { AppState } from 'react-native';

import { createLifecycleService } from './createLifecycleService';

const lifecycle = createLifecycleService();
const removeListener = jest.fn();
const addListener = jest.spyOn(AppState, 'addEventListener').mockReturnValue({ remove: removeListener });

describe.each([
  ['active', 'active'],
  ['background', 'background'],
  ['inactive', 'inactive'],
  ['unknown', 'inactive'],
  ['extension', 'inactive'],
] as const)('the native state %s', (nativeState, expectedState) => {
  it(`is read as ${expectedState}`, () => {
    AppState.currentState = nativeState;

    expect(lifecycle.getState()).toBe(expectedState);
  });

  it(`is reported as ${expectedState}`, () => {
    const listener = jest.fn();
    lifecycle.onChange(listener);

    addListener.mock.lastCall?.[1](nativeState);

    expect(listener.mock.calls).toEqual([[expectedState]]);
  });
});

it('removes the native listener on unsubscribing', () => {
  lifecycle.onChange(jest.fn())();

  expect(removeListener).toHaveBeenCalledTimes(1);
});
