import { createStore } from 'zustand/vanilla';

export type ConnectionState = 'online' | 'offline' | 'unreachable';
export type Connection = ReturnType<typeof createConnection>;

/** Joins what the system says about the network with how the last request went. */
export function createConnection() {
  const state = createStore<ConnectionState>(() => 'online');
  const isOffline = () => state.getState() === 'offline';

  return {
    state,
    isOffline,
    setNetwork(connected: boolean) {
      if (connected === isOffline()) state.setState(connected ? 'online' : 'offline');
    },
    setReachable(reachable: boolean) {
      if (!isOffline()) state.setState(reachable ? 'online' : 'unreachable');
    },
  };
}
