export { SignInScreen as default } from '@/account/components/SignInScreen';
