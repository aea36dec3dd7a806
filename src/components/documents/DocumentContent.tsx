import { useState, type PropsWithChildren } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useServices } from '../../../context/ServicesContext';
import type { AppStackRoutes } from '../../navigation/types';
import { AppButton, AppText, RowGroup, ScreenScrollView, StateMessage } from '..';
import { VoiceNotePlayer } from './VoiceNotePlayer';
import { ZoomableImage } from './ZoomableImage';

/** The raster types that both platforms decode. */
const IMAGE_TYPE_PATTERN = /^image\/(jpeg|png|gif|webp|heic|heif)$/;

function ViewerSurface({ children }: PropsWithChildren) {
  const insets = useSafeAreaInsets();
  return (
    <View className="flex-1 border-t border-border bg-surface-muted" style={{ paddingBottom: insets.bottom }}>
      <View className="flex-1">{children}</View>
    </View>
  );
}

function PdfPages({ uri, onError }: { uri: string; onError: () => void }) {
  const { pdf } = useServices();
  const [pageText, setPageText] = useState<string>();
  return (
    <>
      <pdf.Viewer
        uri={uri}
        onPageChange={(pageNumber, pageCount) => setPageText(`Page ${pageNumber} of ${pageCount}`)}
        onError={onError}
      />
      {pageText && (
        <View className="pointer-events-none absolute bottom-4 self-center rounded-pill bg-text px-3.5 py-2">
          <AppText variant="label" color="background">
            {pageText}
          </AppText>
        </View>
      )}
    </>
  );
}

interface DocumentContentProps {
  document: AppStackRoutes['DocumentViewer'];
  uri: string;
  onShare: () => void;
}

/** Shows a downloaded file by its type, or offers it to other apps. */
export function DocumentContent({ document, uri, onShare }: DocumentContentProps) {
  const { fileName, mimeType, durationSec } = document;
  const [isDamaged, setIsDamaged] = useState(false);
  const markDamaged = () => setIsDamaged(true);
  const shareButton = <AppButton label="Open in another app" icon="share-outline" onPress={onShare} />;

  if (isDamaged) {
    return (
      <ScreenScrollView>
        <StateMessage
          icon="alert-circle-outline"
          tone="danger"
          title="This file can’t be shown"
          message="It may be damaged or protected by a password. You can still share it."
        >
          {shareButton}
        </StateMessage>
      </ScreenScrollView>
    );
  }
  if (mimeType === 'application/pdf') {
    return (
      <ViewerSurface>
        <PdfPages uri={uri} onError={markDamaged} />
      </ViewerSurface>
    );
  }
  if (IMAGE_TYPE_PATTERN.test(mimeType)) {
    return (
      <ViewerSurface>
        <ZoomableImage uri={uri} label={fileName} onError={markDamaged} />
      </ViewerSurface>
    );
  }
  return (
    <ScreenScrollView>
      {mimeType.startsWith('audio/') || durationSec !== undefined ? (
        <RowGroup>
          <VoiceNotePlayer uri={uri} title="Voice note" durationSec={durationSec} />
        </RowGroup>
      ) : (
        <StateMessage
          icon="document-outline"
          title="No preview for this file"
          message="Choose an app on this device that can open it."
        >
          {shareButton}
        </StateMessage>
      )}
    </ScreenScrollView>
  );
}
