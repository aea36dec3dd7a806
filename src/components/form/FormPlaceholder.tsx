import type { ApiError } from '../../api/ApiError';
import { AppButton, LoadErrorState, ScreenScrollView, SkeletonRows, StateMessage } from '..';
import { DiscardDraftButton } from './DraftControls';

interface FormPlaceholderProps {
  /** Absent while loading. */
  error?: ApiError;
  /** Shown when the server refuses the form. */
  unavailable: { title: string; message: string };
  draftId: string;
  onRetry: () => void;
  onLeave: () => void;
}

/** The body of a form that is loading, failed to load or is gone. */
export function FormPlaceholder({ error, unavailable, draftId, onRetry, onLeave }: FormPlaceholderProps) {
  return (
    <ScreenScrollView>
      {!error && <SkeletonRows rowCount={3} />}
      {error?.kind === 'refused' && (
        <StateMessage icon="checkmark-done-outline" tone="neutral" {...unavailable}>
          <AppButton label="Go back" variant="secondary" onPress={onLeave} />
          <DiscardDraftButton draftId={draftId} onDiscarded={onLeave} />
        </StateMessage>
      )}
      {error && error.kind !== 'refused' && (
        <LoadErrorState title="Couldn’t load this form" message={error.message} onRetry={onRetry} />
      )}
    </ScreenScrollView>
  );
}
