import type { CachedResource } from '../../hooks/useCachedResource';
import { NoticeBanner } from '../NoticeBanner';
import { SkeletonRows } from './SkeletonRows';
import { LoadErrorState, StateMessage } from './StateMessage';

type Resource = Pick<CachedResource<unknown>, 'data' | 'error' | 'isOffline' | 'refresh'>;

/** Shows the error of a failed refresh above cached content. Offline has its own banner. */
export function RefreshFailureBanner({
  resource: { data, error, isOffline, refresh },
}: {
  resource: Resource;
}) {
  if (!data || !error || isOffline) return null;
  return (
    <NoticeBanner tone="warning" message={error.message} action={{ label: 'Retry', onPress: refresh }} />
  );
}

interface ResourceFallbackProps {
  resource: Resource;
  /** Completes "Couldn’t load …", such as "this report". */
  subject: string;
}

/** The placeholder for content that is loading, failed to load or was refused. */
export function ResourceFallback({
  resource: { error, isOffline, refresh },
  subject,
}: ResourceFallbackProps) {
  if (!error) return <SkeletonRows />;
  if (error.status === 403 || error.status === 404) {
    return (
      <StateMessage
        icon="lock-closed-outline"
        tone="neutral"
        title={`You can’t open ${subject}`}
        message="It has been removed, or you no longer have access. Ask your administrator if you need it."
      />
    );
  }
  return (
    <LoadErrorState
      title={`Couldn’t load ${subject}`}
      message={isOffline ? 'You’re offline, and there is no saved copy on this device.' : error.message}
      onRetry={refresh}
    />
  );
}
