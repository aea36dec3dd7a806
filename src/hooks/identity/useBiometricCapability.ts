import { useEffect, useState } from 'react';

import { useServices } from '../../../context/ServicesContext';
import type { BiometricCapability } from '../../services/BiometricsService';
import { useLifecycleState } from '../useLifecycleState';

const WORDING_BY_KIND = {
  face: { noun: 'face recognition', unlockTitle: 'Unlock with your face', icon: 'scan-outline' },
  fingerprint: { noun: 'fingerprint', unlockTitle: 'Unlock with your fingerprint', icon: 'finger-print' },
  unspecified: {
    noun: 'fingerprint or face',
    unlockTitle: 'Unlock with fingerprint or face',
    icon: 'finger-print',
  },
} as const;

/**
 * Returns the sensor's status, undefined until it is known, and the wording for it. Reads again on
 * each lifecycle change, since the user may have enrolled in the system settings meanwhile.
 */
export function useBiometricCapability() {
  const { biometrics } = useServices();
  const lifecycleState = useLifecycleState();
  const [capability, setCapability] = useState<BiometricCapability>();

  useEffect(() => {
    void biometrics.getCapability().then(setCapability);
  }, [biometrics, lifecycleState]);

  return { status: capability?.status, ...WORDING_BY_KIND[capability?.kind ?? 'unspecified'] };
}
