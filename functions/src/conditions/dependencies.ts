import type { Firestore } from 'firebase-admin/firestore';
import type { ConditionsProviders } from '../providers/provider';

export type ConditionsDependencies = {
  firestore: Firestore;
  getTimeMs(): number;
  providers: ConditionsProviders;
};
