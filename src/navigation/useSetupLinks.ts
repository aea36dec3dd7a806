import type { NavigationContainerRefWithCurrent } from '@react-navigation/native';
import { useEffect } from 'react';

import { useServices } from '../../context/ServicesContext';
import { parseSetupLink } from '../lib/serverAddress';
import type { AppStackRoutes } from './types';

/** Opens Add connection with a setup link's address. No request is made until the user connects. */
export function useSetupLinks(navigationRef: NavigationContainerRefWithCurrent<AppStackRoutes>) {
  const { links } = useServices();
  useEffect(
    () =>
      links.subscribe((link) => {
        const serverUrl = parseSetupLink(link);
        if (serverUrl) navigationRef.navigate('AddConnection', { serverUrl });
      }),
    [links, navigationRef],
  );
}
