import { SignInScreen } from '@/account/components/SignInScreen';

export default function SignInRoute() {
  return <SignInScreen />;
}
