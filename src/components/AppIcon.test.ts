import { getWorkflowIcon } from './AppIcon';

it.each([
  ['cart', 'cart-outline'],
  ['cart-outline', 'cart-outline'],
  ['no-such-icon', 'document-text-outline'],
  ['constructor', 'document-text-outline'],
  [undefined, 'document-text-outline'],
])('maps the workflow icon %s to %s', (name, expected) => {
  expect(getWorkflowIcon(name)).toBe(expected);
});
