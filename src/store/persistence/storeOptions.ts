/**
 * Turns off the development checks that walk the whole state on every action. The state holds
 * megabytes of cached responses, and redux-persist's own actions carry functions.
 */
export const MIDDLEWARE_OPTIONS = { serializableCheck: false, immutableCheck: false, thunk: false } as const;
