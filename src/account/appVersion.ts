import Constants from 'expo-constants';
import { MISSING_VALUE } from '@domain/text/numberText';

export function getAppVersion(): string {
  return Constants.expoConfig?.version ?? MISSING_VALUE;
}
