const { cleanupAsync } = require('@testing-library/react-native/pure');

// The library's own hook first yields to the event loop, where a pending timer of a sheet, a toast or a
// store updates the tree outside act(). This hook runs before it and unmounts at once.
afterEach(() => cleanupAsync());
