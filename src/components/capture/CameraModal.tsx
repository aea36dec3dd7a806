import { useRef, useState } from 'react';
import { Pressable, View } from 'react-native';

import { useServices } from '../../../context/ServicesContext';
import { useCameraAccess } from '../../hooks/useCameraAccess';
import type { CameraFeedHandle } from '../../services/CameraService';
import { AppButton, NoticeBanner } from '..';
import { CameraAccessMessage, CameraLayout, PhotoPreview } from './CameraLayout';
import { FullScreenModal } from './FullScreenModal';

interface CameraModalProps {
  isVisible: boolean;
  onClose: () => void;
  /** Stores the photo. Resolving with a message means failure: it is shown and the photo stays. */
  onUse: (photoUri: string) => Promise<string | undefined>;
}

/** Takes one photo and offers to retake or use it. */
export function CameraModal({ isVisible, onClose, onUse }: CameraModalProps) {
  // The state is outside the modal, which unmounts while the app is locked.
  const [photoUri, setPhotoUri] = useState<string>();

  function closeCamera() {
    setPhotoUri(undefined);
    onClose();
  }

  const retakePhoto = () => setPhotoUri(undefined);

  return (
    // Android's back button leads from the review to the camera, and from the camera to the form.
    <FullScreenModal isVisible={isVisible} label="Camera" onClose={photoUri ? retakePhoto : closeCamera}>
      {photoUri ? (
        <PhotoReview photoUri={photoUri} onUse={onUse} onRetake={retakePhoto} onClose={closeCamera} />
      ) : (
        <PhotoCapture onCapture={setPhotoUri} onClose={closeCamera} />
      )}
    </FullScreenModal>
  );
}

function PhotoCapture({ onCapture, onClose }: { onCapture: (uri: string) => void; onClose: () => void }) {
  const { camera, haptics } = useServices();
  const { access, reportCameraError } = useCameraAccess();
  const feed = useRef<CameraFeedHandle>(null);
  const [status, setStatus] = useState<'starting' | 'ready' | 'capturing' | 'failed'>('starting');
  const [isTorchOn, setIsTorchOn] = useState(false);
  const isRunning = access === 'granted';
  const isShutterDisabled = status === 'starting' || status === 'capturing';

  function takePhoto() {
    haptics.playFeedback('selection');
    setStatus('capturing');
    feed.current?.takePhoto().then(onCapture, () => setStatus('failed'));
  }

  return (
    <CameraLayout
      title="Take a photo"
      onClose={onClose}
      torch={isRunning ? { isOn: isTorchOn, onToggle: () => setIsTorchOn(!isTorchOn) } : undefined}
      picture={
        isRunning && (
          <camera.Feed
            ref={feed}
            isTorchOn={isTorchOn}
            onReady={() => setStatus('ready')}
            onError={reportCameraError}
          />
        )
      }
      footer={
        <>
          {status === 'failed' && (
            <NoticeBanner
              tone="danger"
              message="The photo couldn’t be taken. Check that the device has free space, then try again."
            />
          )}
          {isRunning && (
            <Pressable
              role="button"
              aria-label="Take photo"
              disabled={isShutterDisabled}
              onPress={takePhoto}
              className={`h-20 w-20 self-center rounded-pill border-4 border-on-primary p-1 active:opacity-60 ${isShutterDisabled ? 'opacity-40' : ''}`}
            >
              <View className="flex-1 rounded-pill bg-on-primary" />
            </Pressable>
          )}
        </>
      }
    >
      <CameraAccessMessage access={access} purpose="take photos" />
    </CameraLayout>
  );
}

interface PhotoReviewProps extends Pick<CameraModalProps, 'onUse' | 'onClose'> {
  photoUri: string;
  onRetake: () => void;
}

function PhotoReview({ photoUri, onUse, onRetake, onClose }: PhotoReviewProps) {
  const [isSaving, setIsSaving] = useState(false);
  const [failure, setFailure] = useState<string>();

  async function savePhoto() {
    setIsSaving(true);
    const message = await onUse(photoUri);
    setIsSaving(false);
    setFailure(message);
    if (!message) onClose();
  }

  return (
    <CameraLayout
      title="Check the photo"
      onClose={onClose}
      picture={<PhotoPreview uri={photoUri} label="The photo you took" />}
      footer={
        <>
          {failure && <NoticeBanner tone="danger" message={failure} />}
          <View className="min-h-20 flex-row items-center gap-card-gap">
            <AppButton
              label="Retake"
              variant="secondary"
              isDisabled={isSaving}
              onPress={onRetake}
              className="flex-1"
            />
            <AppButton label="Use photo" isBusy={isSaving} onPress={savePhoto} className="flex-1" />
          </View>
        </>
      }
    />
  );
}
