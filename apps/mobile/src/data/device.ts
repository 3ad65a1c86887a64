import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import { addNetworkStateListener, getNetworkStateAsync, NetworkStateType, type NetworkState } from 'expo-network';
import { fetch as streamingFetch } from 'expo/fetch';
import { AppState } from 'react-native';
import { createStore } from 'zustand/vanilla';
import { openConnection } from '../platform/database';
import { recordCrash, recordDroppedBlock, recordSlowFirstContent } from '../platform/monitoring';
import { keepAppOffline } from '../platform/offline-shell';
import { photoFiles } from '../platform/photo-files';
import { pickedFiles } from '../platform/picked-files';
import { deviceLocale, deviceTimeZone } from '../platform/region';
import { secrets } from '../platform/secrets';
import { serverUrl } from '../platform/server-url';
import { createData } from './create-data.ts';
import type { Environment } from './environment.ts';
import type { Opening } from './hooks/context.ts';

const device: Omit<Environment, 'database'> = {
  serverUrl,
  // React Native's own fetch cannot stream a reply.
  fetch: streamingFetch as typeof fetch,
  secrets,
  photoFiles,
  pickedFiles,
  monitor: { droppedBlock: recordDroppedBlock, firstContent: recordSlowFirstContent, error: recordCrash },
  now: Date.now,
  later(ms, task) {
    const timer = setTimeout(task, ms);
    return () => clearTimeout(timer);
  },
  newId: randomUUID,
  region: () => ({
    locale: deviceLocale(),
    timeZone: deviceTimeZone(),
    currency: getLocales()[0].currencyCode ?? undefined,
  }),
};

export const opening = createStore<Opening>(() => ({ status: 'loading' }));

async function open(): Promise<Opening> {
  const database = await openConnection(() => opening.setState({ status: 'otherTab' }, true));
  const data = await createData({ ...device, database });
  // A server on the local network is reachable without the internet, so only the link itself counts.
  // Android reports a link of a kind that it cannot name, such as a USB tether, as not connected.
  const follow = ({ type }: NetworkState) => data.connection.setNetwork(type !== NetworkStateType.NONE);
  addNetworkStateListener(follow);
  follow(await getNetworkStateAsync());
  AppState.addEventListener('change', (state) => {
    data.sync.setInView(state === 'active');
    if (state === 'active') data.wake();
    if (state === 'background') void data.history.removeHidden().then(data.store.scrub, recordCrash);
  });
  data.sync.setInView(AppState.currentState !== 'background');
  data.wake();
  keepAppOffline().catch(recordCrash);
  return { status: 'open', data };
}

let opened: Promise<void> | undefined;

/** Runs the data layer on this device, once for the life of the app. */
export function openDeviceData(): void {
  opened ??= open()
    .catch((error: unknown): Opening => {
      recordCrash(error);
      return { status: 'unavailable' };
    })
    .then((result) => opening.setState(result, true));
}
