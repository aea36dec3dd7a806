import { openTab, pressButton, signIn } from '../support/fixtures';
import { TOMAS, waitForToastDismissal, type SceneFlow } from './SceneFlow';

const startForms: SceneFlow = {
  name: 'start forms',
  seed: 'minimal',
  async run({ page, server, recordScene }) {
    await signIn(page, server.getUrl(), TOMAS);
    await openTab(page, 'Start');
    await page.getByRole('searchbox', { name: 'Search workflows' }).fill('zeppelin');
    await recordScene('start-no-results', 'No results');
    await pressButton(page, 'Show all');

    await pressButton(page, /^Incident report/);
    await pressButton(page, 'Send report');
    await recordScene('form-invalid', page.getByRole('alert'));
    await pressButton(page, /^Category/);
    await recordScene('form-choice-sheet', 'Damaged equipment');
    await pressButton(page, 'Close');
    await pressButton(page, /^Date/);
    await recordScene('form-date-sheet', page.getByLabel('Next month'));
    await pressButton(page, 'Close');
    await pressButton(page, 'Back');

    await pressButton(page, /^Expense claim/);
    await page.getByLabel(/^What was it for/).fill('Rotterdam site visit');
    await pressButton(page, 'Add row to Expenses');
    await page.getByRole('textbox', { name: /^Description/ }).fill('Train ticket');
    await page.getByRole('textbox', { name: /^Quantity/ }).fill('2');
    await page.getByRole('textbox', { name: /^Unit price/ }).fill('48.90');
    await recordScene('form-line-items', 'Draft saved');
    await pressButton(page, 'Back');
    await recordScene('start', 'Drafts');
  },
};

const deviceInput: SceneFlow = {
  name: 'scanner, camera, voice and location',
  seed: 'minimal',
  async run({ page, server, recordScene }) {
    await signIn(page, server.getUrl(), TOMAS);
    await openTab(page, 'Start');
    await pressButton(page, /^Scan to start/);
    await page.getByText('Hold the code inside the frame').waitFor();
    await page.evaluate(() => window.previewServices.camera.showBarcode('4006381333931', 'ean13'));
    await recordScene('scanner-no-match', 'No workflow for this code');
    await pressButton(page, 'Type the code');
    await page.getByRole('textbox', { name: 'Code' }).fill('AS-004512');
    await recordScene('scanner-typed-code', page.getByLabel('Use this code'));
    await pressButton(page, 'Use this code');

    await page.getByRole('radio', { name: 'Good' }).click();
    await page.getByRole('textbox', { name: /^Hours run/ }).fill('1284.5');
    await pressButton(page, 'Location, Use my location');
    await recordScene('form', 'Within 8 m');
    await pressButton(page, 'Add to Photos and notes');
    await recordScene('form-attachment-menu', 'Choose from photos');
    await pressButton(page, /^Take a photo/);
    await recordScene('camera', page.getByLabel('Take photo'));
    await pressButton(page, 'Take photo');
    await recordScene('camera-review', 'Use photo');
    await pressButton(page, 'Use photo');

    await pressButton(page, 'Add to Photos and notes');
    await pressButton(page, /^Record a voice note/);
    await recordScene('voice-recording', '0:02');
    await pressButton(page, 'Stop recording');
    await recordScene('voice-review', 'Keep');
    await pressButton(page, 'Keep');
    const playButton = page.getByRole('button', { name: /^Play voice note/ });
    await playButton.scrollIntoViewIfNeeded();
    await recordScene('form-attachments', playButton);

    await pressButton(page, 'Submit inspection');
    await openTab(page, 'My workflows');
    await pressButton(page, /^AS-004512/);
    await page.getByRole('radio', { name: /^Files/ }).click();
    await waitForToastDismissal(page);
    await recordScene('instance-files', /^Photo .*jpg/);
    await pressButton(page, /Photo .*jpg/);
    await recordScene('document-image', page.getByLabel('Zoom in'));
  },
};

const deniedPermissions: SceneFlow = {
  name: 'denied permissions',
  seed: 'minimal',
  async run({ page, server, recordScene }) {
    await signIn(page, server.getUrl(), TOMAS);
    await page.evaluate(() => {
      const { audio, camera, location } = window.previewServices;
      audio.faults.isPermissionDenied = true;
      camera.faults.isPermissionDenied = true;
      location.state.permission = 'denied';
    });
    await openTab(page, 'Start');
    await pressButton(page, /^Scan to start/);
    await recordScene('scanner-denied', 'Camera access is off');
    await pressButton(page, 'Close');

    await pressButton(page, /^Asset inspection/);
    await pressButton(page, 'Location, Use my location');
    await recordScene('form-location-denied', 'Location access is off');
    await pressButton(page, 'Add to Photos and notes');
    await pressButton(page, /^Take a photo/);
    await recordScene('camera-denied', 'Camera access is off');
    await pressButton(page, 'Close');
    await pressButton(page, 'Add to Photos and notes');
    await pressButton(page, /^Record a voice note/);
    await recordScene('voice-denied', 'Microphone access is off');
  },
};

export const CAPTURE_FLOWS = [startForms, deviceInput, deniedPermissions];
