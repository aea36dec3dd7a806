import { randomUUID } from 'node:crypto';

import { screen } from '@testing-library/react-native';

import { SAMPLE_PDF_URI, SAMPLE_PHOTO_URI } from '../dev/fakes/sampleFiles';
import { ApiUser } from '../dev/testing/ApiUser';
import { launchSignedIn, pressButton, startServer } from './support/app';
import { choosePill, openTrackedRequest, REQUEST_TITLE, setNetworkConnected } from './support/tracking';

const EMAIL = 'tomas@harbor.example';

const decodeSample = (dataUri: string) => Buffer.from(dataUri.split(',')[1] ?? '', 'base64');

/** Opens the Files section of a request that holds one file. */
async function launchWithFile(fileName: string, content: Buffer<ArrayBuffer>) {
  const serverUrl = (await startServer()).getUrl();
  const tomas = await ApiUser.signIn(serverUrl, EMAIL);
  const id = randomUUID();
  const form = new FormData();
  form.append('id', id);
  form.append('kind', 'document');
  form.append('file', new Blob([content]), fileName);
  await tomas.client.post('/attachments', form);
  await tomas.client.post('/submissions', {
    id: randomUUID(),
    definitionId: 'purchase-request',
    pathId: 'submit',
    values: { subject: REQUEST_TITLE, costCentre: 'IT', total: 10, quote: [id] },
    attachmentIds: [id],
  });
  const device = await launchSignedIn(serverUrl, EMAIL);
  await openTrackedRequest();
  await choosePill('Files 1');
  return device;
}

it('shows a PDF again offline once it has been opened', async () => {
  const device = await launchWithFile('Quote.pdf', decodeSample(SAMPLE_PDF_URI));
  await pressButton(/^Quote.pdf/);
  await screen.findByText('Page 1 of 1');
  await pressButton('Back');
  await setNetworkConnected(device, false);
  await pressButton(/^Quote.pdf/);

  expect(await screen.findByText('Page 1 of 1')).toBeOnTheScreen();
});

it('opens an image that was requested offline when the network returns', async () => {
  const device = await launchWithFile('Pallet.jpg', decodeSample(SAMPLE_PHOTO_URI));
  await setNetworkConnected(device, false);
  await pressButton(/^Pallet.jpg/);
  expect(await screen.findByText(/^It isn’t saved on this device yet/)).toBeOnTheScreen();

  await setNetworkConnected(device, true);
  expect(await screen.findByRole('button', { name: 'Zoom in' })).toBeOnTheScreen();
});

it('shows an error for a damaged PDF, and still shares it', async () => {
  const device = await launchWithFile('Quote.pdf', Buffer.from('%PDF-1.4\ntruncated'));
  await pressButton(/^Quote.pdf/);
  expect(await screen.findByText('This file can’t be shown')).toBeOnTheScreen();

  await pressButton('Share file');
  expect(device.sharing.sharedFiles).toMatchObject([{ fileName: 'Quote.pdf', mimeType: 'application/pdf' }]);
});

it('hands a file of another type to the share sheet', async () => {
  const device = await launchWithFile('Notes.txt', Buffer.from('Deliver to bay 4'));
  await pressButton(/^Notes.txt/);
  await pressButton('Open in another app');

  const sharedBytes = device.files.readBytes(device.sharing.sharedFiles[0]?.path ?? '');
  expect(Buffer.from(sharedBytes).toString()).toBe('Deliver to bay 4');
});
