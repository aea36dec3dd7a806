import { screen } from '@testing-library/react-native';

import {
  buildField,
  changeText,
  FormFixture,
  LINE_ITEM_FIELDS,
  pressControl,
} from '../../../../dev/testing/FormFixture';
import { createProblem } from '../../../../dev/testing/StubServer';

const fixture = new FormFixture();

const HOTEL = { description: 'Hotel', quantity: 2, price: 120 };
const TAXI = { description: 'Taxi', quantity: 1, price: 35.5 };

it('computes the amount and the total exactly while the user types', async () => {
  await fixture.openTask(LINE_ITEM_FIELDS, { values: { items: [HOTEL] } });
  await pressControl('Add row to Items');
  changeText('Quantity', '3');
  changeText('Price', '0.1');
  expect(screen.getAllByText('€0.30')).not.toHaveLength(0);
  expect(screen.getByText('€240.30')).toBeOnTheScreen();
});

it('submits the rows without their computed cells', async () => {
  await fixture.openTask(LINE_ITEM_FIELDS, { values: { items: [{ ...HOTEL, amount: 240 }], total: 240 } });
  await pressControl('Add row to Items');
  changeText('Description', 'Taxi');
  changeText('Quantity', '1');
  changeText('Price', '35.5');
  await pressControl('Submit');
  await screen.findByText('Inbox screen');
  expect(fixture.submissions[0]?.values).toEqual({ items: [HOTEL, TAXI] });
});

it('removes a row and keeps the next one', async () => {
  await fixture.openTask(LINE_ITEM_FIELDS, { values: { items: [HOTEL, TAXI] } });
  await pressControl(/^Hotel/);
  await pressControl('Remove row 1 of Items');
  await pressControl('Remove row');
  expect(screen.queryByText('Hotel')).toBeNull();
  expect(screen.getByText('Taxi')).toBeOnTheScreen();
  expect(fixture.drafts[0]?.values).toEqual({ items: [TAXI] });
});

it('edits the right row after an earlier one is removed', async () => {
  await fixture.openTask(LINE_ITEM_FIELDS, { values: { items: [{}, TAXI] } });
  await pressControl(/^Row 1/);
  await pressControl(/^Taxi/);
  await pressControl('Remove row 1 of Items');
  changeText('Description', 'Train');
  expect(fixture.drafts[0]?.values).toEqual({ items: [{ ...TAXI, description: 'Train' }] });
});

it('expands the row that has an invalid cell', async () => {
  await fixture.openTask(LINE_ITEM_FIELDS, { values: { items: [HOTEL, { quantity: 4 }] } });
  await pressControl('Submit');
  expect(screen.getByLabelText('Quantity')).toHaveDisplayValue('4');
  expect(screen.getByText('This field is required')).toBeOnTheScreen();
});

it('shows the server’s error at its cell', async () => {
  const fieldErrors = { items: 'Row 1, Price: Too high', 'items.0.price': 'Too high' };
  fixture.server.setHandler('POST /submissions', () =>
    createProblem(422, 'validation_failed', 'Check the form.', { fieldErrors }),
  );
  await fixture.openTask(LINE_ITEM_FIELDS, { values: { items: [HOTEL] } });
  await pressControl('Submit');
  expect(await screen.findByText('Too high')).toBeOnTheScreen();
});

it('asks for a row in a required table until one is added', async () => {
  await fixture.openTask([
    buildField('Items', 'table', { required: true, columns: [buildField('Name', 'text')] }),
  ]);
  await pressControl('Submit');
  expect(screen.getByText('This field is required')).toBeOnTheScreen();
  await pressControl('Add row to Items');
  expect(screen.queryByText('This field is required')).toBeNull();
});

it('uploads a file that is attached to a cell', async () => {
  await fixture.openTask([buildField('Items', 'table', { columns: [buildField('Receipt', 'attachment')] })]);
  await pressControl('Add row to Items');
  await pressControl('Add to Receipt');
  await pressControl('Choose a file');
  await screen.findByText('Delivery note.pdf');
  await pressControl('Submit');
  await screen.findByText('Inbox screen');
  const [upload] = fixture.server.listRequests('POST /attachments');
  expect(fixture.submissions[0]?.values).toEqual({ items: [{ receipt: [upload?.body.id] }] });
});
