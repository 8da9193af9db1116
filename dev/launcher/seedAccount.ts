import { readdirSync } from 'node:fs';
import path from 'node:path';
import type { AppStore } from '@/store/appStore';
import { syncNow } from '@/store/sync/syncNow';

const SEED_DIRECTORY = path.join(__dirname, '../seed');

type SeedModule = { seedRecords(store: AppStore): Promise<void> };

/** Saves the sample records of every module in `dev/seed/` and uploads them. */
export async function seedAccount(store: AppStore): Promise<void> {
  for (const fileName of readdirSync(SEED_DIRECTORY)) {
    // eslint-disable-next-line @typescript-eslint/no-require-imports -- Jest has no dynamic import.
    const seedModule: SeedModule = require(path.join(SEED_DIRECTORY, fileName));
    await seedModule.seedRecords(store);
  }
  await syncNow(store);
}
