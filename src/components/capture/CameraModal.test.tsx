import { fireEvent, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';

import { FormFixture, pressControl } from '../../../dev/testing/FormFixture';

const fixture = new FormFixture();

it('returns from the review to the camera on Android’s back button', async () => {
  await fixture.openTask([]);
  await pressControl('Take a photo');
  await pressControl('Take photo');
  await screen.findByText('Check the photo');

  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');

  expect(await screen.findByRole('button', { name: 'Take photo' })).toBeOnTheScreen();
});
