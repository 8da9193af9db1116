import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import type { Dependencies } from '@functions/createFunctions';
import { createFakeProviders } from './providers/createFakeProviders';
import { createFakeNoticeProviders } from './providers/fakeNotices';

export function createFakeDependencies(): Omit<Dependencies, 'pushGateway'> {
  const app = initializeApp();
  const getTimeMs = Date.now;
  return {
    firestore: getFirestore(app),
    auth: getAuth(app),
    getTimeMs,
    gridSources: {},
    providers: createFakeProviders(getTimeMs),
    noticeProviders: createFakeNoticeProviders(getTimeMs),
  };
}
