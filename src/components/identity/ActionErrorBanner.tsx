import type { DisplayableError } from '../../lib/DisplayableError';
import { NoticeBanner } from '../NoticeBanner';

export function ActionErrorBanner({ error }: { error?: DisplayableError }) {
  if (!error) return null;
  return (
    <NoticeBanner tone="danger" message={error.title ? `${error.title}. ${error.message}` : error.message} />
  );
}
