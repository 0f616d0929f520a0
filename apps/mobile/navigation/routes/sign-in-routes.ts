import { SignInCodeScreen } from '@/screens/sign-in/SignInCodeScreen';
import { SignInScreen } from '@/screens/sign-in/SignInScreen';

export const signInRoutes = { SignIn: SignInScreen, SignInCode: SignInCodeScreen };
