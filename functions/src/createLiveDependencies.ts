import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import type { Dependencies } from './createFunctions';
import {
  createGridSources,
  createLiveProviders,
  createUscgProviders,
  readGridSourceOptions,
} from './providers/createLiveProviders';
import { createHostLimiter } from './providers/hostLimiter';
import { createHttpClient } from './providers/httpClient';
import { fetchZoneOutlines } from './providers/nws/zoneFiles';

/** `contact` is the operator's email address or URL, which providers ask for in the User-Agent. */
export function createLiveDependencies(contact: string): Omit<Dependencies, 'pushGateway'> {
  const app = initializeApp();
  const firestore = getFirestore(app);
  const getTimeMs = Date.now;
  const hostLimiter = createHostLimiter(firestore, getTimeMs);
  const httpClient = createHttpClient({ contact, fetch, hostLimiter });
  return {
    firestore,
    auth: getAuth(app),
    getTimeMs,
    gridSources: createGridSources(httpClient, readGridSourceOptions(process.env), getTimeMs),
    providers: createLiveProviders(httpClient, getTimeMs),
    noticeProviders: createUscgProviders(httpClient, process.env.USCG_FEED_IDS),
    fetchZones: () => fetchZoneOutlines(httpClient, getTimeMs()),
  };
}
