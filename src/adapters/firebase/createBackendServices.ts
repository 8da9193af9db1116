import type { BackendServices } from '@/services/services';
import { createAuthService } from './authService';
import type { FirebaseClient } from './firebaseClient';
import { createRemoteConditions } from './remoteConditions';
import { createRemoteRecords } from './remoteRecords';

export function createBackendServices(client: FirebaseClient): BackendServices {
  return {
    auth: createAuthService(client),
    remoteRecords: createRemoteRecords(client),
    remoteConditions: createRemoteConditions(client),
  };
}
