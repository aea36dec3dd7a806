import { fireEvent, screen } from '@testing-library/react-native';

import {
  buildField,
  changeText,
  FormFixture,
  LINE_ITEM_FIELDS,
  pressControl,
} from '../../../dev/testing/FormFixture';
import { LabeledInput } from '../LabeledInput';
import { LineItemSummary } from '../values/LineItemSummary';

// Each field renders one LabeledInput and each row one LineItemSummary, so their calls count renders.
jest.mock('../LabeledInput', () => {
  const actual = jest.requireActual('../LabeledInput');
  return { ...actual, LabeledInput: jest.fn(actual.LabeledInput) };
});
jest.mock('../values/LineItemSummary', () => ({
  LineItemSummary: jest.fn(jest.requireActual('../values/LineItemSummary').LineItemSummary),
}));

const fixture = new FormFixture();

function listRendersOfKeystroke(label: string, text: string) {
  jest.mocked(LabeledInput).mockClear();
  jest.mocked(LineItemSummary).mockClear();
  changeText(label, text);
  return {
    inputLabels: jest.mocked(LabeledInput).mock.calls.map(([props]) => props.label),
    rowIndexes: jest.mocked(LineItemSummary).mock.calls.map(([props]) => props.rowIndex),
  };
}

describe('a form of 200 fields', () => {
  const fields = Array.from({ length: 200 }, (_, index) =>
    buildField(`Field ${index}`, 'text', { required: true }),
  );

  it('re-renders only the edited field, on the keystroke that creates the draft and on the next', async () => {
    await fixture.openTask(fields);
    expect(listRendersOfKeystroke('Field 1', 'd').inputLabels).toEqual(['Field 1']);
    expect(listRendersOfKeystroke('Field 1', 'de').inputLabels).toEqual(['Field 1']);
  });

  it('re-renders only the edited field when the keystroke clears its error', async () => {
    await fixture.openTask(fields);
    await pressControl('Submit');
    expect(listRendersOfKeystroke('Field 1', 'd').inputLabels).toEqual(['Field 1']);
  });

  it('renders only the edited field and the one that it reveals', async () => {
    const visibleWhen = { field: 'field_1', operator: 'isEmpty', value: false } as const;
    await fixture.openTask([...fields, buildField('Reason', 'text', { visibleWhen })]);
    expect(new Set(listRendersOfKeystroke('Field 1', 'd').inputLabels)).toEqual(
      new Set(['Field 1', 'Reason']),
    );
  });
});

describe('a table of 200 rows', () => {
  const items = Array.from({ length: 200 }, (_, index) => ({
    description: `Item ${index}.`,
    quantity: 1,
    price: 10,
  }));

  beforeEach(async () => {
    await fixture.openTask(LINE_ITEM_FIELDS, { values: { items } });
    fireEvent.press(screen.getByText('Item 1.'));
  });

  it('mounts the inputs of the expanded row only', () => {
    expect(screen.getAllByLabelText('Quantity')).toHaveLength(1);
  });

  it('re-renders only the edited cell and its row, and updates the total', () => {
    expect(listRendersOfKeystroke('Quantity', '3')).toEqual({ inputLabels: ['Quantity'], rowIndexes: [1] });
    expect(screen.getByText('€2,020.00')).toBeOnTheScreen();
  });
});
