import { goBack } from '@/components/kit';
import { CodeSignIn } from '@/components/entry/CodeSignIn';

export default function SignUp() {
  return <CodeSignIn purpose="sign-up" onBack={goBack} />;
}
