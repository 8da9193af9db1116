import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';
import { createAccountFunctions } from './account/createAccountFunctions';
import { createConditionsFunctions } from './conditions/createConditionsFunctions';
import { createForecastFunctions } from './forecasts/createForecastFunctions';
import type { HttpClient } from './providers/httpClient';
import type { ConditionsProviders } from './providers/provider';

export type Dependencies = {
  firestore: Firestore;
  auth: Auth;
  getTimeMs(): number;
  httpClient: HttpClient;
  providers: ConditionsProviders;
};

export function createFunctions(dependencies: Dependencies) {
  return {
    ...createAccountFunctions(dependencies),
    ...createConditionsFunctions(dependencies),
    ...createForecastFunctions(dependencies),
  };
}
