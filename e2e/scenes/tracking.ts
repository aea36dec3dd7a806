import { openTab, pressButton, signIn } from '../support/fixtures';
import { MIRA, type SceneFlow } from './SceneFlow';

const instances: SceneFlow = {
  name: 'my workflows and documents',
  seed: 'full',
  async run({ page, server, recordScene }) {
    const openSection = (name: RegExp) => page.getByRole('radio', { name }).click();
    await signIn(page, server.getUrl(), MIRA);
    await openTab(page, 'My workflows');
    await recordScene('my-workflows', 'Pallet wrap machine');
    await page.getByRole('searchbox', { name: /^Search by title/ }).fill('zeppelin');
    await recordScene('my-workflows-no-results', 'No results');
    await pressButton(page, 'Show all');

    await pressButton(page, /^Pallet wrap machine/);
    await recordScene('instance', 'Go with the three-year warranty.');
    await openSection(/^Details/);
    await recordScene('instance-details', 'About this request');
    await openSection(/^Diagram/);
    await recordScene('instance-diagram', 'Solid lines show');
    await pressButton(page, 'More actions');
    await recordScene('instance-menu', 'Withdraw request');
    await pressButton(page, /^Withdraw request/);
    await recordScene('instance-withdraw', 'Withdraw this request?');
    await pressButton(page, 'Keep the request');
    await openSection(/^Files/);
    await pressButton(page, /Supplier quote\.pdf/);
    await recordScene('document-pdf', /^Page 1 of/);
  },
};

const reports: SceneFlow = {
  name: 'reports',
  seed: 'full',
  async run({ page, server, recordScene }) {
    await signIn(page, server.getUrl(), 'zoe@harbor.example');
    await openTab(page, 'Reports');
    await recordScene('reports', 'Purchases by cost centre');
    await pressButton(page, /^Purchases by cost centre/);
    await recordScene('report', /^PR\/\d+\/\d+$/);
    await pressButton(page, /^Dates:/);
    await recordScene('report-period', 'Requests started');
    await pressButton(page, 'Close');
    await pressButton(page, 'Export');
    await recordScene('report-export', 'Excel workbook');
    await pressButton(page, 'Close');
    await pressButton(page, 'Back');
    await pressButton(page, /^Expenses by person/);
    await page.getByRole('radio', { name: 'Cancelled' }).click();
    await recordScene('report-no-results', 'No results');
  },
};

export const TRACKING_FLOWS = [instances, reports];
