import { Skeleton } from '@rneui/themed';
import { View, type DimensionValue } from 'react-native';

import { tokens } from '../../theme';
import { SurfaceCard } from '../SurfaceCard';

function SkeletonBlock({ width, height }: { width: DimensionValue; height: number }) {
  return (
    <Skeleton aria-hidden animation="none" style={{ width, height, borderRadius: tokens.radius.control }} />
  );
}

export function SkeletonRows({ rowCount = 4 }: { rowCount?: number }) {
  return (
    <View accessible role="progressbar" aria-label="Loading" aria-busy className="gap-card-gap">
      {Array.from({ length: rowCount }, (_, index) => (
        <SurfaceCard key={index} className="gap-3">
          <View className="flex-row items-center gap-3">
            <SkeletonBlock width={40} height={40} />
            <View className="flex-1 gap-2">
              <SkeletonBlock width="70%" height={14} />
              <SkeletonBlock width="45%" height={10} />
            </View>
          </View>
          <SkeletonBlock width="30%" height={10} />
        </SurfaceCard>
      ))}
    </View>
  );
}
