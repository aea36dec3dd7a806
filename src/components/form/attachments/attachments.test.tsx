import { act, screen, waitFor } from '@testing-library/react-native';

import { SAMPLE_PDF_URI, SAMPLE_PHOTO_URI } from '../../../../dev/fakes/sampleFiles';
import { buildField, changeText, FormFixture, pressControl } from '../../../../dev/testing/FormFixture';
import { buildTaskDetail } from '../../../../dev/testing/workBuilders';
import { MAX_VOICE_DURATION_MS } from '../../../hooks/useVoiceRecorder';
import { MAX_ATTACHMENT_COUNT } from '../../../lib/fields';
import { MAX_ATTACHMENT_BYTES } from '../../../store/work/createDrafts';

const fixture = new FormFixture();
const listAttachments = () => fixture.drafts.flatMap(({ attachments }) => attachments);

describe('camera', () => {
  beforeEach(() => fixture.openTask([buildField('Note', 'text')]));

  async function takePhoto() {
    await pressControl('Take a photo');
    await pressControl('Take photo');
  }

  it('attaches the scaled photo, not the capture', async () => {
    const scaledUri = 'data:image/jpeg;base64,AQID';
    jest.spyOn(fixture.services.photos, 'preparePhoto').mockResolvedValue(scaledUri);
    await takePhoto();
    await pressControl('Use photo');
    await screen.findByRole('button', { name: /^View Photo/ });
    expect(listAttachments()).toMatchObject([{ kind: 'photo', mimeType: 'image/jpeg', sizeBytes: 3 }]);
  });

  it('attaches nothing on a retake', async () => {
    await takePhoto();
    await pressControl('Retake');
    expect(await screen.findByRole('button', { name: 'Take photo' })).toBeOnTheScreen();
    expect(listAttachments()).toEqual([]);
  });

  it('explains a denied permission', async () => {
    fixture.services.camera.faults.isPermissionDenied = true;
    await pressControl('Take a photo');
    expect(await screen.findByText('Camera access is off')).toBeOnTheScreen();
  });

  it('keeps the photo and the typed text when the disk is full', async () => {
    changeText('Note', 'dented');
    fixture.services.files.faults.isDiskFull = true;
    await takePhoto();
    await pressControl('Use photo');
    expect(await screen.findByText(/Free up some space/)).toBeOnTheScreen();
    fixture.services.files.faults.isDiskFull = false;
    await pressControl('Use photo');
    await waitFor(() =>
      expect(fixture.drafts).toMatchObject([
        { values: { note: 'dented' }, attachments: [{ kind: 'photo' }] },
      ]),
    );
  });
});

describe('voice recorder', () => {
  beforeEach(() => fixture.openTask([]));

  /** Records, then pauses at exactly `durationMs`, as a phone call would. */
  async function recordFor(durationMs: number) {
    await pressControl('Record a voice note');
    await screen.findByRole('button', { name: 'Stop recording' });
    fixture.services.audio.interruptRecording();
    fixture.services.audio.setRecordingDuration(durationMs);
  }

  it('shows an interruption as a pause, and keeps what was recorded', async () => {
    await recordFor(10_000);
    expect(await screen.findByText('Paused')).toBeOnTheScreen();
    await pressControl('Stop recording');
    await pressControl('Keep');
    await screen.findByRole('button', { name: /^Play voice note/ });
    expect(listAttachments()).toMatchObject([{ kind: 'voice', mimeType: 'audio/mp4', durationSec: 10 }]);
  });

  it('resumes after a pause', async () => {
    await recordFor(1000);
    await pressControl('Resume recording');
    expect(await screen.findByText('of 5:00')).toBeOnTheScreen();
  });

  it('stops by itself at 5 minutes', async () => {
    await recordFor(MAX_VOICE_DURATION_MS + 500);
    await pressControl('Keep');
    await waitFor(() => expect(listAttachments()).toMatchObject([{ durationSec: 300 }]));
  });

  it('offers what was recorded when the system ends the recording', async () => {
    await recordFor(8000);
    fixture.services.audio.endRecording();
    await pressControl('Keep');
    await waitFor(() => expect(listAttachments()).toMatchObject([{ durationSec: 8 }]));
  });

  it('goes on when the task changes on the server', async () => {
    await recordFor(9000);
    const form = { fields: [buildField('Note', 'text')], paths: [] };
    fixture.serveTask(buildTaskDetail('1', { form }));
    await act(() => fixture.device.account.synchronize());
    await pressControl('Stop recording');
    await pressControl('Keep');
    await screen.findByLabelText('Note');
    expect(listAttachments()).toMatchObject([{ durationSec: 9 }]);
  });

  it('plays the recording back', async () => {
    await recordFor(10_000);
    await pressControl('Stop recording');
    await pressControl('Play recording');
    expect(screen.getByRole('button', { name: 'Pause playback' })).toBeOnTheScreen();
  });

  it('attaches the recording when the app goes to the background', async () => {
    await recordFor(7000);
    await act(async () => fixture.services.lifecycle.setState('background'));
    await waitFor(() => expect(listAttachments()).toMatchObject([{ kind: 'voice', durationSec: 7 }]));
    expect(fixture.services.audio.isMicrophoneInUse()).toBe(false);
  });

  it('releases the microphone when the recording is discarded', async () => {
    await recordFor(1000);
    await pressControl('Discard recording');
    await pressControl('Discard voice note');
    expect(fixture.services.audio.isMicrophoneInUse()).toBe(false);
    expect(listAttachments()).toEqual([]);
  });

  it('explains a denied permission', async () => {
    fixture.services.audio.faults.isPermissionDenied = true;
    await pressControl('Record a voice note');
    expect(await screen.findByText('Microphone access is off')).toBeOnTheScreen();
  });
});

describe('attachment field', () => {
  const quote = buildField('Quote', 'attachment');

  async function pickFiles(source: 'Choose a file' | 'Choose from photos') {
    await pressControl('Add to Quote');
    await pressControl(source);
  }

  it('holds every picked photo, in order', async () => {
    fixture.services.photos.selection = [SAMPLE_PHOTO_URI, SAMPLE_PHOTO_URI];
    await fixture.openTask([quote]);
    await pickFiles('Choose from photos');
    await waitFor(() => expect(screen.getAllByRole('button', { name: /^View Photo/ })).toHaveLength(2));
    expect(fixture.drafts[0]?.values).toEqual({ quote: listAttachments().map(({ id }) => id) });
  });

  it('refuses a file over 20 MB and attaches the others', async () => {
    const { files, documentPicker } = fixture.services;
    documentPicker.selection.unshift({
      uri: SAMPLE_PDF_URI,
      fileName: 'Manual.pdf',
      mimeType: 'application/pdf',
    });
    jest
      .spyOn(files, 'importFile')
      .mockResolvedValueOnce({ path: 'manual', sizeBytes: MAX_ATTACHMENT_BYTES + 1, modifiedAt: 0 });
    await fixture.openTask([quote]);
    await pickFiles('Choose a file');
    expect(
      await screen.findByText('Manual.pdf: This file is larger than the 20 MB limit.'),
    ).toBeOnTheScreen();
    expect(listAttachments()).toMatchObject([{ fileName: 'Delivery note.pdf' }]);
  });

  it('names the limit before the camera opens for a 51st attachment', async () => {
    fixture.services.photos.selection = Array(MAX_ATTACHMENT_COUNT).fill(SAMPLE_PHOTO_URI);
    await fixture.openTask([quote]);
    await pickFiles('Choose from photos');
    await waitFor(() => expect(listAttachments()).toHaveLength(MAX_ATTACHMENT_COUNT));
    await pressControl('Take a photo');
    expect(screen.getByText('A form can have at most 50 attachments.')).toBeOnTheScreen();
  });

  it('offers no path while a picked file is being stored', async () => {
    jest.spyOn(fixture.services.files, 'importFile').mockReturnValue(new Promise(() => undefined));
    await fixture.openTask([quote]);
    await pickFiles('Choose a file');
    expect(await screen.findByRole('button', { name: 'Submit', disabled: true })).toBeOnTheScreen();
  });

  it('opens an unsent document offline', async () => {
    await fixture.openTask([quote]);
    await fixture.setConnected(false);
    await pickFiles('Choose a file');
    await pressControl('Open Delivery note.pdf');
    expect(await screen.findByText(/^Page 1 of/)).toBeOnTheScreen();
  });

  it('deletes a removed file from the device', async () => {
    await fixture.openTask([quote]);
    await pickFiles('Choose a file');
    await pressControl('Remove Delivery note.pdf');
    await pressControl('Remove');
    await waitFor(() => expect([...fixture.services.files.rows.keys()]).toEqual([]));
    expect(fixture.drafts[0]?.values).toEqual({});
  });

  it('keeps the files that an earlier step attached', async () => {
    const stored = {
      id: 'stored',
      fileName: 'Old.pdf',
      mimeType: 'application/pdf',
      sizeBytes: 10,
      fieldKey: 'quote',
    };
    await fixture.openTask([quote], {
      values: { quote: ['stored'] },
      attachments: [{ ...stored, kind: 'document' }],
    });
    await pickFiles('Choose a file');
    await screen.findByText('Delivery note.pdf');
    expect(fixture.drafts[0]?.values).toEqual({ quote: ['stored', listAttachments()[0]?.id] });
  });

  it('marks the file whose upload the server refused', async () => {
    fixture.server.setHandler('POST /attachments', () => ({
      status: 413,
      body: { code: 'too_large', detail: 'Too large.' },
    }));
    await fixture.openTask([quote]);
    await pickFiles('Choose a file');
    await screen.findByText('Delivery note.pdf');
    await pressControl('Submit');
    expect(await screen.findByText('Failed')).toBeOnTheScreen();
  });
});
