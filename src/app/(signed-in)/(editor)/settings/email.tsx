import { EmailScreen } from '@/account/components/EmailScreen';

export default function EmailRoute() {
  return <EmailScreen />;
}
