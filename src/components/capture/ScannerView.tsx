import { useRef, useState } from 'react';
import { View } from 'react-native';

import { useServices } from '../../../context/ServicesContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useCameraAccess } from '../../hooks/useCameraAccess';
import { normalizeBarcode, normalizeCodeText, type Barcode } from '../../lib/barcode';
import { MAX_SCAN_LENGTH } from '../../lib/fields';
import { AppButton, AppText, IconButton, InputBox, NoticeBanner } from '..';
import { CameraAccessMessage, CameraLayout } from './CameraLayout';

/** The camera reports a code many times a second. A code counts again after this long out of view. */
const REPEAT_INTERVAL_MS = 2000;

export interface ScannerViewProps {
  title: string;
  onClose: () => void;
  /** Receives a normalized code. Returning a message rejects the code: it is shown and scanning goes on. */
  onCode: (code: string) => string | undefined;
  /** Ignores the camera while the caller handles a code. */
  isPaused?: boolean;
}

/** A full-screen barcode scanner with a torch and a typed alternative. */
export function ScannerView({ title, onClose, onCode, isPaused = false }: ScannerViewProps) {
  const { camera, haptics } = useServices();
  const { access, reportCameraError } = useCameraAccess();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [typedText, setTypedText] = useState<string>();
  const [rejection, setRejection] = useState<string>();
  const lastSeenTimes = useRef(new Map<string, number>());
  const isRunning = access === 'granted';
  useAnnouncement(rejection);

  function submitCode(code: string) {
    const message =
      code.length > MAX_SCAN_LENGTH ? 'This code is longer than 4,096 characters' : onCode(code);
    haptics.playFeedback(message ? 'error' : 'success');
    setRejection(message);
  }

  function receiveBarcode(barcode: Barcode) {
    const code = normalizeBarcode(barcode);
    const isRepeat = Date.now() - (lastSeenTimes.current.get(code) ?? 0) < REPEAT_INTERVAL_MS;
    lastSeenTimes.current.set(code, Date.now());
    if (code && !isRepeat && !isPaused) submitCode(code);
  }

  const typedCode = normalizeCodeText(typedText ?? '');
  const submitTypedCode = () => typedCode && submitCode(typedCode);

  return (
    <CameraLayout
      title={title}
      onClose={onClose}
      torch={isRunning ? { isOn: isTorchOn, onToggle: () => setIsTorchOn(!isTorchOn) } : undefined}
      picture={
        isRunning && (
          <camera.Feed isTorchOn={isTorchOn} onBarcode={receiveBarcode} onError={reportCameraError} />
        )
      }
      footer={
        <>
          {rejection && <NoticeBanner tone="warning" message={rejection} />}
          {typedText === undefined ? (
            <AppButton
              label="Type the code"
              icon="keypad"
              variant="secondary"
              onPress={() => setTypedText('')}
            />
          ) : (
            <InputBox
              accessibilityLabel="Code"
              placeholder="Type the code"
              value={typedText}
              onChangeText={setTypedText}
              onSubmitEditing={submitTypedCode}
              autoFocus
              autoCapitalize="none"
              autoCorrect={false}
              keyboardAppearance="dark"
              returnKeyType="go"
              trailing={
                <IconButton
                  icon="arrow-forward"
                  label="Use this code"
                  color="primaryText"
                  isDisabled={!typedCode}
                  onPress={submitTypedCode}
                />
              }
            />
          )}
        </>
      }
    >
      {isRunning && <Viewfinder />}
      <CameraAccessMessage access={access} purpose="scan codes, or type the code below" />
    </CameraLayout>
  );
}

function Viewfinder() {
  return (
    <View className="flex-1 items-center justify-center gap-5 p-screen-gutter">
      <View className="h-60 w-60 shrink rounded-[28px] border-[3px] border-on-primary" />
      <View className="rounded-sheet bg-background px-4 py-2">
        <AppText className="text-center">Hold the code inside the frame</AppText>
      </View>
    </View>
  );
}
