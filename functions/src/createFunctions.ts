import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';
import { createAccountFunctions } from './account/createAccountFunctions';
import { createConditionsFunctions } from './conditions/createConditionsFunctions';
import { createGridFunctions, type GridDependencies } from './grids/createGridFunctions';
import { createNoticeFunctions } from './notices/createNoticeFunctions';
import type { ConditionsProviders, NoticeProviders } from './providers/provider';
import { createReminderFunctions } from './reminders/createReminderFunctions';
import type { PushGateway } from './reminders/pushGateway';
import { createZoneFunctions, type ZoneDependencies } from './zones/createZoneFunctions';

export type Dependencies = GridDependencies &
  ZoneDependencies & {
    firestore: Firestore;
    auth: Auth;
    getTimeMs(): number;
    providers: ConditionsProviders;
    noticeProviders: NoticeProviders;
    /** Null in a deployment with no push webhook. */
    pushGateway: PushGateway | null;
  };

export function createFunctions(dependencies: Dependencies) {
  return {
    ...createAccountFunctions(dependencies),
    ...createConditionsFunctions(dependencies),
    ...createGridFunctions(dependencies),
    ...createNoticeFunctions(dependencies),
    ...createReminderFunctions(dependencies),
    ...createZoneFunctions(dependencies),
  };
}
