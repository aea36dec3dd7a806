import { createContext, useContext } from 'react';

import { ThemeVariables } from '../theme';
import { BrandMark } from './BrandMark';

/** True while an app with biometric unlock is not active. */
export const PrivacyCoverContext = createContext(false);

/** Hides its parent in the app switcher. A native modal draws above the root view and needs its own. */
export function PrivacyCover() {
  if (!useContext(PrivacyCoverContext)) return null;
  return (
    <ThemeVariables
      testID="privacy-cover"
      className="absolute inset-0 items-center justify-center bg-background"
    >
      <BrandMark />
    </ThemeVariables>
  );
}
