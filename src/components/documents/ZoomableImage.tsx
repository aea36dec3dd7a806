import { Image, type ImageStyle } from 'expo-image';
import { useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { IconButton } from '..';

const MAX_SCALE = 6;
const ZOOM_FACTOR = 2.5;

/**
 * An image is decoded at its view's size, so a view of twice the viewport, scaled back, keeps it sharp
 * when zoomed. Decoding at full size would exceed Android's bitmap limit with a 48-megapixel photo.
 */
const OVERSAMPLED_STYLE: ImageStyle = {
  position: 'absolute',
  left: '-50%',
  top: '-50%',
  width: '200%',
  height: '200%',
  transform: [{ scale: 0.5 }],
};

/** Limits a translation so that the scaled image still covers a viewport of `length`. */
function clampOffset(offset: number, length: number, scale: number): number {
  'worklet';
  const maxOffset = (length * (scale - 1)) / 2;
  return clamp(offset, -maxOffset, maxOffset);
}

interface ZoomableImageProps {
  uri: string;
  label: string;
  onError: () => void;
}

/** Zooms by pinch, double tap or buttons, and pans while zoomed in. */
export function ZoomableImage({ uri, label, onError }: ZoomableImageProps) {
  const [{ width, height }, setViewport] = useState({ width: 0, height: 0 });
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  const pinch = Gesture.Pinch().onChange(({ scaleChange }) => {
    scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE));
  });
  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      offsetX.set(clampOffset(offsetX.get() + changeX, width, scale.get()));
      offsetY.set(clampOffset(offsetY.get() + changeY, height, scale.get()));
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onEnd(({ x, y }) => {
      const targetScale = scale.get() > 1 ? 1 : ZOOM_FACTOR;
      offsetX.set(withTiming((width / 2 - x) * (targetScale - 1)));
      offsetY.set(withTiming((height / 2 - y) * (targetScale - 1)));
      scale.set(withTiming(targetScale));
    });

  const imageStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: clampOffset(offsetX.get(), width, scale.get()) },
      { translateY: clampOffset(offsetY.get(), height, scale.get()) },
      { scale: scale.get() },
    ],
  }));

  const multiplyScale = (factor: number) => scale.set(withTiming(clamp(scale.get() * factor, 1, MAX_SCALE)));

  return (
    <View className="flex-1 overflow-hidden" onLayout={({ nativeEvent }) => setViewport(nativeEvent.layout)}>
      <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
        <View collapsable={false} style={{ flex: 1 }}>
          <Animated.View style={[{ flex: 1 }, imageStyle]}>
            <Image
              accessible
              accessibilityLabel={label}
              source={{ uri }}
              contentFit="contain"
              cachePolicy="none"
              onError={onError}
              style={OVERSAMPLED_STYLE}
            />
          </Animated.View>
        </View>
      </GestureDetector>
      <View className="absolute bottom-4 right-4 gap-2">
        <IconButton
          icon="add"
          label="Zoom in"
          variant="outlined"
          onPress={() => multiplyScale(ZOOM_FACTOR)}
        />
        <IconButton
          icon="remove"
          label="Zoom out"
          variant="outlined"
          onPress={() => multiplyScale(1 / ZOOM_FACTOR)}
        />
      </View>
    </View>
  );
}
