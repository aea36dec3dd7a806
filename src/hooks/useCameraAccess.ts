import { useEffect, useState } from 'react';

import { useServices } from '../../context/ServicesContext';

export type CameraAccess = 'pending' | 'granted' | 'denied' | 'unavailable';

/** Asks for the camera on mount, and checks again when the user returns from the system settings. */
export function useCameraAccess() {
  const { camera, lifecycle } = useServices();
  const [access, setAccess] = useState<CameraAccess>('pending');

  useEffect(() => {
    const applyPermission = (permission: Promise<boolean>) =>
      permission.then(
        (isGranted) => setAccess(isGranted ? 'granted' : 'denied'),
        () => setAccess('unavailable'),
      );

    void applyPermission(camera.requestPermission());
    // No second prompt here: on Android the prompt itself causes a return to `active`.
    return lifecycle.onChange((state) => {
      if (state === 'active') void applyPermission(camera.hasPermission());
    });
  }, [camera, lifecycle]);

  return { access, reportCameraError: () => setAccess('unavailable') };
}
