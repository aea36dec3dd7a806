import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { createFakeCrashReports } from '../../../dev/fakes/createFakeCrashReports';
import { CrashBoundary } from './CrashBoundary';

const renderError = new TypeError('task is undefined');

function renderFailingChild() {
  const crashReports = createFakeCrashReports();
  const fault = { isActive: true };
  function Child() {
    if (fault.isActive) throw renderError;
    return <Text>Inbox</Text>;
  }
  render(
    <CrashBoundary crashReports={crashReports}>
      <Child />
    </CrashBoundary>,
  );
  return { crashReports, fault };
}

// React logs every error that a boundary catches.
beforeEach(() => jest.spyOn(console, 'error').mockImplementation());
afterEach(() => jest.restoreAllMocks());

it('reports the error without showing its text', () => {
  const { crashReports } = renderFailingChild();

  expect(crashReports.errors).toMatchObject([{ error: renderError }]);
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  expect(screen.queryByText(/undefined/)).toBeNull();
});

it('mounts the app again on Restart', () => {
  const { fault } = renderFailingChild();
  fault.isActive = false;

  fireEvent.press(screen.getByRole('button', { name: 'Restart' }));

  expect(screen.getByText('Inbox')).toBeOnTheScreen();
});
