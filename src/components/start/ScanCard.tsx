import { Pressable, View } from 'react-native';

import { AppIcon } from '../AppIcon';
import { AppText } from '../AppText';

export function ScanCard({ onPress }: { onPress: () => void }) {
  return (
    <Pressable
      role="button"
      aria-label="Scan to start"
      onPress={() => onPress()}
      className="flex-row items-center gap-3.5 rounded-card bg-primary p-card-padding active:opacity-80"
    >
      <AppIcon name="scan-outline" size={32} color="onPrimary" />
      <View className="flex-1">
        <AppText variant="cardTitle" color="onPrimary">
          Scan to start
        </AppText>
        <AppText variant="secondary" color="onPrimary">
          Point at a label or document
        </AppText>
      </View>
      <AppIcon name="arrow-forward" color="onPrimary" />
    </Pressable>
  );
}
