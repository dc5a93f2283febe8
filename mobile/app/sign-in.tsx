import { Screen } from '../components/ui';

export default function SignInScreen() {
  return <Screen title="SignIn" />;
}
