import { createFunctions } from '@functions/createFunctions';
import { createLiveDependencies } from '@functions/createLiveDependencies';
import { createFakeDependencies } from './createFakeDependencies';
import { createMemoryPushGateway } from './memoryPushGateway';

// Set by `npm run dev -- --live`.
const usesLiveProviders = process.env.SALTMARK_PROVIDERS === 'live';

module.exports = createFunctions({
  ...(usesLiveProviders ? createLiveDependencies('local development') : createFakeDependencies()),
  pushGateway: createMemoryPushGateway(),
});
