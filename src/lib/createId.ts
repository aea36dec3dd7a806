import 'react-native-get-random-values';

import { v4 as createUuid } from 'uuid';

/** Returns a random UUID for a connection, draft, attachment or submission. */
export function createId(): string {
  return createUuid();
}
