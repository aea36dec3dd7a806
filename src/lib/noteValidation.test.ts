import type { Path } from '../api/api.types';
import { validateComment } from './noteValidation';

const APPROVE: Path = {
  id: 'approve',
  name: 'Approve',
  requiresReauth: false,
  requiresValidation: true,
  requiresComment: false,
  style: 'primary',
};

describe('validateComment', () => {
  it('accepts a comment at the length limit', () => {
    expect(validateComment('x'.repeat(4000), APPROVE)).toBeUndefined();
  });

  it('names the limit for a longer comment', () => {
    expect(validateComment('x'.repeat(4001), APPROVE)).toMatch(/4,?000/);
  });
});
