import { useServices } from '../../context/ServicesContext';
import {
  IconButton,
  LoadErrorState,
  ScreenFrame,
  ScreenScrollView,
  StackHeader,
  StateMessage,
} from '../components';
import { DocumentContent } from '../components/documents/DocumentContent';
import { FractionBar } from '../components/FractionBar';
import { useDocumentFile } from '../hooks/useDocumentFile';
import { useToastedAction } from '../hooks/useToastedAction';
import { formatFileSize } from '../lib/attachmentText';
import type { AppScreenProps } from '../navigation/types';

const OFFLINE_MESSAGE = 'It isn’t saved on this device yet. It will open when you’re back online.';

export function DocumentViewerScreen({ route: { params }, navigation }: AppScreenProps<'DocumentViewer'>) {
  const { fileName, mimeType } = params;
  const { files, sharing } = useServices();
  const { file, error, progress, retryDownload } = useDocumentFile(params);
  const { runAction } = useToastedAction();

  function shareDocument() {
    if (file) void runAction(() => sharing.shareFile({ path: file.path, fileName, mimeType }));
  }

  return (
    <ScreenFrame>
      <StackHeader
        title={fileName}
        subtitle={file && formatFileSize(file.sizeBytes)}
        onBack={navigation.goBack}
        actions={
          <IconButton icon="share-outline" label="Share file" isDisabled={!file} onPress={shareDocument} />
        }
      />
      {file ? (
        <DocumentContent
          key={file.path}
          document={params}
          uri={files.getUri(file.path)}
          onShare={shareDocument}
        />
      ) : (
        <ScreenScrollView>
          {error ? (
            <LoadErrorState
              title="Couldn’t open this file"
              message={error.kind === 'network' ? OFFLINE_MESSAGE : error.message}
              onRetry={retryDownload}
            />
          ) : (
            <StateMessage
              icon="cloud-download-outline"
              title="Downloading"
              message={`${Math.round(progress * 100)}%`}
            >
              <FractionBar fraction={progress} label="Download progress" />
            </StateMessage>
          )}
        </ScreenScrollView>
      )}
    </ScreenFrame>
  );
}
