import * as Linking from 'expo-linking';

import type { LinkService } from '../LinkService';

export function createLinkService(): LinkService {
  return {
    subscribe(listener) {
      let isSubscribed = true;
      const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
      void Linking.getInitialURL().then((url) => {
        if (url && isSubscribed) listener(url);
      });
      return () => {
        isSubscribed = false;
        subscription.remove();
      };
    },
  };
}
