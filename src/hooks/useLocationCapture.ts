import { useEffect, useEffectEvent, useState } from 'react';

import { useServices } from '../../context/ServicesContext';
import type { LocationValue } from '../api/api.types';
import { findFixDefect } from '../lib/locationFix';
import type { LocationService } from '../services/LocationService';

export const LOCATION_TIMEOUT_MS = 20_000;

export type LocationFailure = 'denied' | 'approximate' | 'disabled' | 'timeout' | 'stale' | 'inaccurate';
type LocationResult = LocationValue | LocationFailure;

async function readFix(location: LocationService): Promise<LocationResult> {
  const fix = await location.getCurrentFix();
  const { lat, lon, accuracyM, timestamp } = fix;
  const capturedAt = new Date(timestamp).toISOString();
  return findFixDefect(fix, Date.now()) ?? { lat, lon, accuracyM: accuracyM ?? 0, capturedAt };
}

async function readLocation(location: LocationService): Promise<LocationResult> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  try {
    if (!(await location.isEnabled())) return 'disabled';
    const permission = await location.requestPermission();
    if (permission !== 'precise') return permission;
    const timeout = new Promise<LocationResult>((resolve) => {
      timer = setTimeout(() => resolve('timeout'), LOCATION_TIMEOUT_MS);
    });
    return await Promise.race([readFix(location), timeout]);
  } catch {
    // A native error is reported as a timeout, which has the same remedy.
    return 'timeout';
  } finally {
    clearTimeout(timer);
  }
}

/** Takes one fix on request. `onCapture` receives only an acceptable fix, and only while mounted. */
export function useLocationCapture(onCapture: (value: LocationValue) => void) {
  const { location } = useServices();
  const [status, setStatus] = useState<'idle' | 'locating' | LocationFailure>('idle');

  const applyResult = useEffectEvent((result: LocationResult) => {
    if (typeof result === 'string') return setStatus(result);
    setStatus('idle');
    onCapture(result);
  });

  useEffect(() => {
    if (status !== 'locating') return;
    let isCurrent = true;
    void readLocation(location).then((result) => isCurrent && applyResult(result));
    return () => {
      isCurrent = false;
    };
  }, [status, location]);

  return {
    isLocating: status === 'locating',
    failure: status === 'idle' || status === 'locating' ? undefined : status,
    captureLocation: () => setStatus('locating'),
  };
}
