import { ChooseCompanyScreen } from '@/screens/auth/ChooseCompanyScreen';
import { CreateCompanyScreen } from '@/screens/auth/CreateCompanyScreen';
import { CreateProfileScreen } from '@/screens/auth/CreateProfileScreen';
import { JoinCompanyScreen } from '@/screens/auth/JoinCompanyScreen';
import { SignInCodeScreen } from '@/screens/auth/SignInCodeScreen';
import { SignInEmailScreen } from '@/screens/auth/SignInEmailScreen';
import { WelcomeScreen } from '@/screens/auth/WelcomeScreen';

import { Stack } from '../stack';

export type AuthParamList = {
  Welcome: undefined;
  SignInEmail: undefined;
  SignInCode: { email: string };
  CreateProfile: undefined;
  ChooseCompany: undefined;
  CreateCompany: undefined;
  JoinCompany: undefined;
};

export const authRoutes = (
  <>
    <Stack.Screen name="CreateCompany" component={CreateCompanyScreen} />
    <Stack.Screen name="JoinCompany" component={JoinCompanyScreen} />
  </>
);

// The first screen of each group below is the one that opens in that session state.

export const signedOutRoutes = (
  <>
    <Stack.Screen name="Welcome" component={WelcomeScreen} />
    <Stack.Screen name="SignInEmail" component={SignInEmailScreen} />
    <Stack.Screen name="SignInCode" component={SignInCodeScreen} />
  </>
);

export const profileMissingRoutes = (
  <Stack.Screen name="CreateProfile" component={CreateProfileScreen} />
);

export const noCompanyRoutes = (
  <>
    <Stack.Screen name="ChooseCompany" component={ChooseCompanyScreen} />
    {authRoutes}
  </>
);
