import { defineString } from 'firebase-functions/params';
import { createFunctions } from './createFunctions';
import { createLiveDependencies } from './createLiveDependencies';

const providerContact = defineString('PROVIDER_CONTACT', {
  description: 'Email address or URL at which the data providers can reach you',
});

module.exports = createFunctions(createLiveDependencies(providerContact.value()));
