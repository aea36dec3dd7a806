import { buildTaskDetail } from '../../dev/testing/workBuilders';
import { buildInboxRows } from './inboxRows';

const NOW = Date.parse('2027-01-10T09:41:00');

it.each([
  ['2027-01-10T09:40:00', 'Overdue'],
  ['2027-01-10T23:59:00', 'Today'],
  ['2027-01-11T00:00:00', 'Tomorrow'],
  ['2027-01-12T00:00:00', 'Later'],
  [undefined, 'No due date'],
])('lists a task due at %s under "%s"', (dueAt, expected) => {
  const [heading] = buildInboxRows([buildTaskDetail('1', { dueAt })], NOW);

  expect(heading).toEqual({ type: 'heading', id: expected });
});

it('gives each group one heading, and keeps the order within it', () => {
  const tasks = [
    buildTaskDetail('b'),
    buildTaskDetail('c', { dueAt: '2027-01-09T08:00:00' }),
    buildTaskDetail('a'),
  ];

  expect(buildInboxRows(tasks, NOW).map(({ id }) => id)).toEqual(['Overdue', 'c', 'No due date', 'b', 'a']);
});
