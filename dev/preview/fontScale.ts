import { Dimensions } from 'react-native';

let reportedFontScale = 1;

// React Native Web rebuilds its dimensions with a fontScale of 1 at every resize, and rejects
// Dimensions.set in a browser. All listeners receive the same object, so this one corrects it.
Dimensions.addEventListener('change', ({ window: dimensions }) => {
  dimensions.fontScale = reportedFontScale;
});

/** Sets the `fontScale` that `useWindowDimensions` reports. It does not resize text. */
export function setReportedFontScale(fontScale: number): void {
  if (fontScale === reportedFontScale) return;
  reportedFontScale = fontScale;
  window.visualViewport?.dispatchEvent(new Event('resize'));
}
