import { Image } from 'expo-image';
import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useServices } from '../../../context/ServicesContext';
import type { CameraAccess } from '../../hooks/useCameraAccess';
import { ColorSchemeScope } from '../../theme';
import { AppText, IconButton, PermissionState, READABLE_CONTENT_CLASS, StateMessage } from '..';

interface CameraLayoutProps extends PropsWithChildren {
  title: string;
  onClose: () => void;
  torch?: { isOn: boolean; onToggle: () => void };
  /** Fills the area between the bars, behind `children`. */
  picture?: ReactNode;
  footer?: ReactNode;
}

/** The always-dark frame of the scanner and the camera. */
export function CameraLayout({ title, onClose, torch, picture, footer, children }: CameraLayoutProps) {
  const insets = useSafeAreaInsets();
  return (
    <ColorSchemeScope scheme="dark">
      <StatusBar style="light" />
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={{ flex: 1, paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }}
      >
        <View className="min-h-16 flex-row items-center px-2">
          <IconButton icon="close" label="Close" onPress={onClose} />
          <AppText role="heading" variant="cardTitle" numberOfLines={2} className="flex-1 text-center">
            {title}
          </AppText>
          <View className="w-touch">
            {torch && (
              <IconButton
                icon={torch.isOn ? 'flashlight' : 'flashlight-outline'}
                label={torch.isOn ? 'Turn torch off' : 'Turn torch on'}
                variant={torch.isOn ? 'primary' : 'plain'}
                onPress={torch.onToggle}
              />
            )}
          </View>
        </View>
        <View className="flex-1 overflow-hidden rounded-sheet">
          {picture}
          {children}
        </View>
        <View style={{ paddingBottom: insets.bottom }}>
          <View className={`gap-card-gap py-4 ${READABLE_CONTENT_CLASS}`}>{footer}</View>
        </View>
      </KeyboardAvoidingView>
    </ColorSchemeScope>
  );
}

/** A whole photo, as the `picture` of a CameraLayout. */
export function PhotoPreview({ uri, label }: { uri: string; label: string }) {
  return (
    <Image
      accessibilityLabel={label}
      source={{ uri }}
      contentFit="contain"
      cachePolicy="none"
      style={StyleSheet.absoluteFill}
    />
  );
}

interface CameraAccessMessageProps {
  access: CameraAccess;
  /** Completes "Allow camera access in your device’s settings to …". */
  purpose: string;
}

/** Explains why there is no picture. Renders nothing while the camera is starting or running. */
export function CameraAccessMessage({ access, purpose }: CameraAccessMessageProps) {
  const { systemSettings } = useServices();
  if (access === 'pending' || access === 'granted') return null;
  return (
    <ScrollView contentContainerStyle={{ flexGrow: 1, paddingHorizontal: 8 }}>
      {access === 'denied' ? (
        <PermissionState
          icon="camera-outline"
          title="Camera access is off"
          message={`Allow camera access in your device’s settings to ${purpose}.`}
          onOpenSettings={systemSettings.open}
        />
      ) : (
        <StateMessage
          icon="camera-outline"
          tone="danger"
          title="The camera didn’t start"
          message="Close other apps that use the camera, then try again."
        />
      )}
    </ScrollView>
  );
}
