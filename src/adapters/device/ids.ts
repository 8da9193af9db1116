import { randomUUID } from 'expo-crypto';
import type { IdGenerator } from '@/services/system';

export function createIdGenerator(): IdGenerator {
  return { createId: () => randomUUID() };
}
