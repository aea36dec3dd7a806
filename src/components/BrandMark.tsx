import { Image } from 'expo-image';

const MARK_SIZE = 88;

export function BrandMark() {
  return (
    <Image
      aria-hidden
      accessibilityLabel=""
      source={require('../../assets/splash-icon.png')}
      style={{ width: MARK_SIZE, height: MARK_SIZE, alignSelf: 'center' }}
    />
  );
}
