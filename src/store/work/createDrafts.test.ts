import { StubServer } from '../../../dev/testing/StubServer';
import { TestDevice } from '../../../dev/testing/TestDevice';
import { attachTestPhoto, saveTestDraft, submitTestDraft } from '../../../dev/testing/workBuilders';
import { MAX_ATTACHMENT_COUNT } from '../../lib/fields';
import { MAX_ATTACHMENT_BYTES } from './createDrafts';

let device: TestDevice;
let draftId: string;

beforeEach(async () => {
  device = await TestDevice.start();
  draftId = saveTestDraft(await device.signIn(new StubServer()));
});
afterEach(() => device.stop());

const attachPhoto = () => attachTestPhoto(device.account, draftId);
const listFilePaths = () => [...device.services.files.rows.keys()];

function reportFileSize(sizeBytes: number) {
  const { importFile } = device.services.files;
  device.services.files.importFile = async (...parameters) => ({
    ...(await importFile(...parameters)),
    sizeBytes,
  });
}

it('keeps attachments when the values change', async () => {
  const photo = await attachPhoto();

  saveTestDraft(device.account, { id: draftId, values: { condition: 'fine' } });

  expect(device.account.drafts.get(draftId)?.attachments).toEqual([photo]);
});

it("does not freeze the form's own objects", () => {
  const values = { items: [{ quantity: 1 }] };

  saveTestDraft(device.account, { values });

  expect(Object.isFrozen(values.items)).toBe(false);
});

it("stores a file in the account's directory, whatever its name", async () => {
  const attachment = {
    sourceUri: 'data:text/plain;base64,AQID',
    kind: 'document',
    fileName: '../../app',
    mimeType: 'text/plain',
  } as const;

  const { id, path } = await device.account.drafts.addAttachment(draftId, attachment);

  expect(path).toBe(`${device.account.directory}/attachments/${id}`);
});

it('accepts a file of exactly 20 MB', async () => {
  reportFileSize(MAX_ATTACHMENT_BYTES);

  await expect(attachPhoto()).resolves.toMatchObject({ uploadState: 'Local' });
});

it('refuses a larger file and keeps no copy', async () => {
  reportFileSize(MAX_ATTACHMENT_BYTES + 1);

  await expect(attachPhoto()).rejects.toThrow('20 MB');

  expect(listFilePaths()).toEqual([]);
});

it('refuses an empty file, which the server would refuse later', async () => {
  reportFileSize(0);

  await expect(attachPhoto()).rejects.toThrow('This file is empty.');
});

it('refuses the 51st attachment', async () => {
  await Promise.all(Array.from({ length: MAX_ATTACHMENT_COUNT }, attachPhoto));

  await expect(attachPhoto()).rejects.toThrow('at most 50');
});

it('explains a full disk and keeps the values', async () => {
  device.services.files.faults.isDiskFull = true;

  await expect(attachPhoto()).rejects.toThrow('Free up some space');

  expect(device.account.drafts.get(draftId)?.values).toEqual({ condition: 'dented' });
});

it('deletes the file of a removed attachment', async () => {
  const { id } = await attachPhoto();

  await device.account.drafts.removeAttachment(draftId, id);

  expect(listFilePaths()).toEqual([]);
});

it('deletes the copy that sharing left beside a discarded file', async () => {
  const { path } = await attachPhoto();
  device.services.files.rows.set(path.replace(/[^/]+$/, 'shared/dent.jpg'), 'data:,');

  await device.account.drafts.discard(draftId);

  expect(listFilePaths()).toEqual([]);
});

it('keeps the attachments of a queued draft', async () => {
  const photo = await attachPhoto();
  device.services.network.setConnected(false);
  await submitTestDraft(device.account, draftId);

  await device.account.drafts.removeAttachment(draftId, photo.id);

  expect(listFilePaths()).toEqual([photo.path]);
});

it('deletes files without a draft at start-up', async () => {
  const photo = await attachPhoto();
  await device.services.files.importFile('data:,', `${device.account.directory}/attachments/orphan.jpg`);

  await device.restart();

  expect(listFilePaths()).toEqual([photo.path]);
});

it('deletes no file at start-up when the drafts are unreadable', async () => {
  const photo = await attachPhoto();

  await device.restart(({ storage }) => (storage.faults.shouldFailRead = (key) => key.endsWith('/work')));

  expect(listFilePaths()).toEqual([photo.path]);
});
