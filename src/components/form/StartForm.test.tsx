import { screen } from '@testing-library/react-native';

import {
  buildDefinition,
  buildField,
  changeText,
  FormFixture,
  pressControl,
} from '../../../dev/testing/FormFixture';
import type { FormField } from '../../api/api.types';
import type { StartFormParams } from '../../navigation/types';

const fixture = new FormFixture();
const SUBJECT = buildField('Subject', 'text');

async function openStartForm(fields: FormField[], params: Partial<StartFormParams> = {}) {
  fixture.serveDefinitions([buildDefinition('purchase', fields)]);
  await fixture.device.signIn(fixture.server);
  await fixture.renderForm({ definitionId: 'purchase', ...params });
}

it('starts the workflow and confirms with its signature', async () => {
  await openStartForm([SUBJECT]);
  changeText('Subject', 'Dock scanners');
  await pressControl('Submit');
  expect(await screen.findByText('Started AI/2027/0001')).toBeOnTheScreen();
  expect(fixture.submissions).toMatchObject([
    { definitionId: 'purchase', values: { subject: 'Dock scanners' } },
  ]);
});

it('keeps a draft’s values and asks for a required field that the workflow has gained', async () => {
  await openStartForm([SUBJECT]);
  changeText('Subject', 'Dock scanners');
  fixture.serveDefinitions([
    buildDefinition('purchase', [SUBJECT, buildField('Supplier', 'text', { required: true })]),
  ]);
  await fixture.restartAt({ definitionId: 'purchase', draftId: fixture.drafts[0]?.id });
  await screen.findByLabelText('Supplier');
  await pressControl('Submit');
  expect(screen.getByLabelText('Subject')).toHaveDisplayValue('Dock scanners');
  expect(screen.getByText('This field is required')).toBeOnTheScreen();
});

it('copies an earlier request into a draft, without its files or the values of later steps', async () => {
  const initialValues = { subject: 'Dock scanners', quote: ['attachment-1'], orderNumber: 'PO-00001' };
  await openStartForm([SUBJECT, buildField('Quote', 'attachment')], { initialValues });
  expect(fixture.drafts.map(({ values }) => values)).toEqual([{ subject: 'Dock scanners' }]);
});

it('leaves no draft when a copied request is discarded', async () => {
  await openStartForm([SUBJECT], { initialValues: { subject: 'Dock scanners' } });
  await pressControl('Discard draft');
  await pressControl('Discard');
  expect(fixture.drafts).toEqual([]);
});

it('explains a workflow that the user cannot start', async () => {
  await openStartForm([], { definitionId: 'retired' });
  expect(await screen.findByText('You can’t start this workflow')).toBeOnTheScreen();
});
