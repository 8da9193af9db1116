import { setGlobalOptions } from 'firebase-functions/options';
import { defineBoolean, defineSecret, defineString } from 'firebase-functions/params';
import { createFunctions } from './createFunctions';
import { createLiveDependencies } from './createLiveDependencies';
import { createWebhookPushGateway } from './reminders/pushGateway';

// Defaults, which a function can override. `maxInstances` bounds the cost of a burst of calls.
setGlobalOptions({ memory: '512MiB', maxInstances: 2 });

// `firebase deploy` prompts for each declared parameter and sets it as an environment variable.
defineString('PROVIDER_CONTACT', {
  description: 'Email address or URL at which the data providers can reach you',
  input: { text: { validationRegex: /^[!-~]+$/ } },
});
defineString('PUSH_WEBHOOK_URL', {
  description: 'URL that receives each push as JSON. Leave it empty to disable pushes',
  default: '',
});
defineString('USCG_FEED_IDS', {
  description: 'Further Coast Guard broadcast feeds, as sector=id pairs separated by commas',
  default: '',
});
defineBoolean('HAS_COASTWATCH_PERMISSION', {
  description: 'Whether NOAA CoastWatch permits your scheduled requests to its ERDDAP servers',
  default: false,
});
const earthdataLogin = defineSecret('EARTHDATA_LOGIN');

// The variables are unset while the CLI loads this module to list its functions.
module.exports = createFunctions({
  ...createLiveDependencies(process.env.PROVIDER_CONTACT ?? ''),
  earthdataSecrets: [earthdataLogin],
  pushGateway: createWebhookPushGateway(process.env.PUSH_WEBHOOK_URL ?? ''),
});
