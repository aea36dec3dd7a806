import { fireEvent, screen, waitForElementToBeRemoved } from '@testing-library/react-native';
import moment from 'moment';

import { buildField, changeText, FormFixture, pressControl } from '../../../../dev/testing/FormFixture';

const fixture = new FormFixture();

async function submitValues() {
  await pressControl('Submit');
  await screen.findByText('Inbox screen');
  return fixture.submissions[0]?.values;
}

describe('text', () => {
  it('reports a passed maxLength at once and keeps the text', async () => {
    await fixture.openTask([buildField('Note', 'text', { maxLength: 3 })]);
    changeText('Note', 'dented');
    expect(screen.getByText('Use at most 3 characters')).toBeOnTheScreen();
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('dented');
  });

  it('shows its help text', async () => {
    await fixture.openTask([buildField('Note', 'text', { helpText: 'Only HR sees this.' })]);
    expect(screen.getByText('Only HR sees this.')).toBeOnTheScreen();
  });
});

describe('number', () => {
  it('submits grouped digits as a number', async () => {
    await fixture.openTask([buildField('Hours', 'number')]);
    changeText('Hours', '1,284.5');
    expect(await submitValues()).toEqual({ hours: 1284.5 });
  });

  it.each(['123,.,123', '12,5'])('keeps %s and reports it on blur', async (text) => {
    await fixture.openTask([buildField('Hours', 'number')]);
    changeText('Hours', text);
    fireEvent(screen.getByLabelText('Hours'), 'blur');
    expect(screen.getByText('Enter a valid number')).toBeOnTheScreen();
    expect(screen.getByLabelText('Hours')).toHaveDisplayValue(text);
  });
});

describe('date', () => {
  it('submits the picked day without a time zone', async () => {
    const day = moment().date(15);
    await fixture.openTask([buildField('Due', 'date')]);
    await pressControl('Due');
    await pressControl(day.format('D MMMM YYYY'));
    await pressControl('Done');
    expect(await submitValues()).toEqual({ due: day.format('YYYY-MM-DD') });
  });

  it('clears a stored day with null', async () => {
    await fixture.openTask([buildField('Due', 'date')], { values: { due: '2027-03-01' } });
    await pressControl('Clear Due');
    expect(await submitValues()).toEqual({ due: null });
  });
});

describe('choice and boolean', () => {
  it('searches more than four options in a sheet', async () => {
    const options = ['Gdańsk', 'Hamburg', 'Antwerp', 'Malmö', 'Rotterdam'];
    await fixture.openTask([buildField('Port', 'choice', { options })]);
    await pressControl('Port');
    changeText('Search options', 'malmo');
    expect(screen.getAllByRole('radio')).toHaveLength(1);
    await pressControl('Malmö', 'radio');
    expect(await submitValues()).toEqual({ port: 'Malmö' });
  });

  it('clears an optional choice on a second tap', async () => {
    await fixture.openTask([buildField('Condition', 'choice', { options: ['Good'] })], {
      values: { condition: 'Good' },
    });
    await pressControl('Good', 'radio');
    expect(await submitValues()).toEqual({ condition: null });
  });

  it('accepts "No" for a required boolean', async () => {
    await fixture.openTask([buildField('Urgent', 'boolean', { required: true })]);
    await pressControl('No', 'radio');
    expect(await submitValues()).toEqual({ urgent: false });
  });
});

describe('person', () => {
  const people = [
    { id: 'ben', displayName: 'Ben Adler', email: 'ben@harbor.example' },
    { id: 'zoe', displayName: 'Zoë Martin', email: 'zoe@harbor.example' },
  ];

  async function openOwnerTask() {
    fixture.server.setHandler('GET /people', ({ params }) => ({
      body: { items: people.filter(({ id }) => id.includes(String(params.query ?? ''))), nextCursor: null },
    }));
    await fixture.openTask([buildField('Owner', 'person')]);
  }

  async function openPicker() {
    await openOwnerTask();
    await pressControl('Owner');
    await screen.findByText('Ben Adler');
  }

  it('submits the id of the person found by a search', async () => {
    await openPicker();
    changeText('Search by name or email', 'zoe');
    await waitForElementToBeRemoved(() => screen.queryByText('Ben Adler'));
    await pressControl(/^Zoë Martin/);
    expect(await submitValues()).toEqual({ owner: 'zoe' });
  });

  it('searches people offline, though the picker was never opened online', async () => {
    await openOwnerTask();
    await fixture.setConnected(false);
    await pressControl('Owner');
    await screen.findByText('Ben Adler');
    changeText('Search by name or email', 'martin');
    await waitForElementToBeRemoved(() => screen.queryByText('Ben Adler'));
    expect(screen.getByText('Zoë Martin')).toBeOnTheScreen();
  });

  it('still names the person after a restart', async () => {
    await openPicker();
    await pressControl(/^Ben Adler/);
    await fixture.restartAt({ taskId: '1' });
    expect(screen.getByRole('button', { name: 'Owner, Ben Adler' })).toBeOnTheScreen();
  });
});

describe('visibleWhen', () => {
  const fields = [
    buildField('Condition', 'choice', { options: ['Good', 'Worn'] }),
    buildField('Defect', 'text', {
      required: true,
      visibleWhen: { field: 'condition', operator: 'eq', value: 'Worn' },
    }),
  ];

  it('neither requires nor submits a hidden field', async () => {
    await fixture.openTask(fields);
    await pressControl('Worn', 'radio');
    changeText('Defect', 'dented');
    await pressControl('Good', 'radio');
    expect(screen.queryByLabelText('Defect')).toBeNull();
    expect(await submitValues()).toEqual({ condition: 'Good' });
  });

  it('restores the input when the field appears again', async () => {
    await fixture.openTask(fields, { values: { condition: 'Worn' } });
    changeText('Defect', 'dented');
    await pressControl('Good', 'radio');
    await pressControl('Worn', 'radio');
    expect(screen.getByLabelText('Defect')).toHaveDisplayValue('dented');
  });
});

describe('scan', () => {
  const gtin = buildField('Code', 'scan', { pattern: '^01\\d{14}$' });

  it('matches a scanned code without its symbology identifier', async () => {
    await fixture.openTask([gtin]);
    await pressControl('Scan Code');
    await fixture.showBarcode(']C10109501101530003', 'code128');
    expect(await submitValues()).toEqual({ code: '0109501101530003' });
  });

  it('takes the same code from a keyboard-wedge scanner', async () => {
    await fixture.openTask([gtin]);
    changeText('Code', ']C10109501101530003');
    expect(await submitValues()).toEqual({ code: '0109501101530003' });
  });

  it('applies the pattern to a typed code', async () => {
    await fixture.openTask([gtin]);
    changeText('Code', '12345');
    fireEvent(screen.getByLabelText('Code'), 'submitEditing');
    expect(screen.getByText('Code does not match this field')).toBeOnTheScreen();
  });

  it('keeps its value when the scanned code does not match', async () => {
    await fixture.openTask([gtin], { values: { code: '0109501101530003' } });
    await pressControl('Scan Code');
    await fixture.showBarcode('AS-004512');
    expect(screen.getByText('Code does not match this field')).toBeOnTheScreen();
    await pressControl('Close');
    expect(screen.getByLabelText('Code')).toHaveDisplayValue('0109501101530003');
  });
});
