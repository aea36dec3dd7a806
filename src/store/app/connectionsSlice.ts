import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface Connection {
  id: string;
  name: string;
  /** Normalized, without a trailing slash. */
  serverUrl: string;
  serverVersion: string;
  createdAt: string;
  biometricEnabled: boolean;
  /** Whether the biometric-bound item holds a key that the current session accepts. */
  hasBiometricKey?: boolean;
  isSignedIn: boolean;
  /** Whether the server, rather than the user, ended the last session. */
  hasSessionExpired?: boolean;
  /** The user who is signed in, or who was signed in last. */
  userId?: string;
  userDisplayName?: string;
  userEmail?: string;
  /** When the server accepted this device's push registration for the current session. */
  pushRegisteredAt?: string;
}

export interface ConnectionsState {
  items: Connection[];
  activeId: string | null;
}

interface ConnectionUpdate {
  id: string;
  changes: Partial<Omit<Connection, 'id'>>;
}

const initialState: ConnectionsState = { items: [], activeId: null };

function findConnection(state: ConnectionsState, id: string | null | undefined): Connection | undefined {
  return state.items.find((connection) => connection.id === id);
}

export const connectionsSlice = createSlice({
  name: 'connections',
  initialState,
  reducers: {
    connectionAdded(state, { payload }: PayloadAction<Connection>) {
      state.items.push(payload);
    },
    connectionUpdated(state, { payload }: PayloadAction<ConnectionUpdate>) {
      const connection = findConnection(state, payload.id);
      if (connection) Object.assign(connection, payload.changes);
    },
    connectionActivated(state, { payload: id }: PayloadAction<string | null>) {
      state.activeId = id;
    },
    connectionRemoved(state, { payload: id }: PayloadAction<string>) {
      state.items = state.items.filter((connection) => connection.id !== id);
      if (state.activeId === id) state.activeId = null;
    },
  },
  selectors: {
    selectConnections: (state) => state.items,
    selectConnection: findConnection,
    selectActiveConnection: (state) => findConnection(state, state.activeId),
  },
});

export const { connectionAdded, connectionUpdated, connectionActivated, connectionRemoved } =
  connectionsSlice.actions;
export const { selectConnections, selectConnection, selectActiveConnection } = connectionsSlice.selectors;
