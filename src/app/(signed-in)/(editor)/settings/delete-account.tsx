export { DeleteAccountScreen as default } from '@/account/components/DeleteAccountScreen';
