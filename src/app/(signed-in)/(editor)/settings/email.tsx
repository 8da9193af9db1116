export { EmailScreen as default } from '@/account/components/EmailScreen';
