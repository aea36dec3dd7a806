import { create } from 'axios';

/** Sends the requests that a test makes itself, apart from those of the app under test. */
export const testClient = create();
