import { act, screen } from '@testing-library/react-native';

import type { FakeServices } from '../dev/fakes/createFakeServices';
import { SAMPLE_PHOTO_URI, SAMPLE_VOICE_URI } from '../dev/fakes/sampleFiles';
import { ApiUser } from '../dev/testing/ApiUser';
import type { InstanceDetail, InstancePage } from '../src/api/api.types';
import { fillInput, launchSignedIn, openTab, pressButton, pressText, startServer } from './support/app';
import { choosePill } from './support/tracking';

const EMAIL = 'tomas@harbor.example';

async function launchOnStartTab() {
  const serverUrl = (await startServer()).getUrl();
  const device = await launchSignedIn(serverUrl, EMAIL);
  await openTab('Start');
  await screen.findByText('Asset inspection');
  return { device, serverUrl };
}

async function openInspectionForm() {
  const context = await launchOnStartTab();
  await pressText('Asset inspection');
  await screen.findByLabelText('Asset tag');
  return context;
}

async function showBarcode(device: FakeServices, text: string) {
  await screen.findByText('Hold the code inside the frame');
  await act(async () => device.camera.showBarcode(text, 'qr'));
}

async function submitInspectionWithPhotoAndVoice(device: FakeServices) {
  await fillInput('Asset tag', 'AS-004512');
  await pressText('Good');
  await fillInput('Hours run', '1,284.5');

  await pressButton('Add to Photos and notes');
  await pressButton('Take a photo');
  await pressButton('Take photo');
  await pressButton('Use photo');

  await pressButton('Add to Photos and notes');
  await pressButton('Record a voice note');
  await pressButton('Pause recording');
  device.audio.setRecordingDuration(10_000);
  await pressButton('Stop recording');
  await pressButton('Keep');
  await screen.findByRole('button', { name: 'Play voice note, 0:10' });

  await pressButton('Submit inspection');
  await screen.findByText(/^Started AI\//);
}

it('acceptance check 5: scanning AS-004512 opens a new form that holds it', async () => {
  const { device } = await launchOnStartTab();
  await pressButton(/^Scan to start/);
  await showBarcode(device, 'AS-004512');

  expect(await screen.findByLabelText('Asset tag')).toHaveDisplayValue('AS-004512');
});

it('acceptance check 6: a code that does not match leaves the field unchanged', async () => {
  const { device } = await openInspectionForm();
  await fillInput('Battery serial', 'BT-00000001');
  await pressButton('Scan Battery serial');
  await showBarcode(device, 'AS-004512');

  expect(await screen.findByText('Code does not match this field')).toBeOnTheScreen();
  await pressButton('Close');
  expect(screen.getByLabelText('Battery serial')).toHaveDisplayValue('BT-00000001');
});

it('acceptance check 8: a photo and a 10 s voice note reach the instance with their types and bytes', async () => {
  const { device, serverUrl } = await openInspectionForm();
  await submitInspectionWithPhotoAndVoice(device);

  const { client } = await ApiUser.signIn(serverUrl, EMAIL);
  const [instance] = (await client.get<InstancePage>('/instances')).data.items;
  const { attachments } = (await client.get<InstanceDetail>(`/instances/${instance?.id}`)).data;
  expect(attachments).toMatchObject([
    { kind: 'photo', mimeType: 'image/jpeg' },
    { kind: 'voice', mimeType: expect.stringMatching(/^audio\//), durationSec: 10 },
  ]);
  const downloads = await Promise.all(
    attachments.map(({ id }) =>
      client.get<ArrayBuffer>(`/attachments/${id}`, { responseType: 'arraybuffer' }),
    ),
  );
  expect(downloads.map(({ data }) => Buffer.from(data).toString('base64'))).toEqual(
    [SAMPLE_PHOTO_URI, SAMPLE_VOICE_URI].map((uri) => uri.split(',')[1]),
  );
});

it('acceptance check 8: Instance detail lists the photo and plays the voice note', async () => {
  const { device } = await openInspectionForm();
  await submitInspectionWithPhotoAndVoice(device);
  await openTab('My workflows');
  await pressButton(/AS-004512/);
  await choosePill('Files 2');

  expect(screen.getByRole('button', { name: /^Photo .*\.jpg/ })).toBeOnTheScreen();
  await pressButton('Play voice note, 0:10');
  expect(screen.getByText(/^Voice note .*\.m4a$/)).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: 'Pause voice note, 0:10' })).toBeOnTheScreen();
});

it('acceptance check 9: a denied location permission is explained and no value is stored', async () => {
  const { device } = await openInspectionForm();
  device.location.state.permission = 'denied';
  await pressButton('Location, Use my location');

  expect(await screen.findByText(/^Location access is off/)).toBeOnTheScreen();
  await pressButton('Open settings');
  expect(device.systemSettings.getOpenCount()).toBe(1);
  expect(screen.getByText('Use my location')).toBeOnTheScreen();
  expect(screen.queryByText('Draft saved')).toBeNull();
});
