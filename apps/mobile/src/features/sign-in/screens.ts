import { SignInAgainScreen } from './sign-in-again-screen';

export const signInScreens = { SignInAgain: SignInAgainScreen };
