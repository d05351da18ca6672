import { EditCompanyScreen } from '@/screens/settings/EditCompanyScreen';
import { EditProfileScreen } from '@/screens/settings/EditProfileScreen';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';

import { Stack } from '../stack';

export type SettingsParamList = {
  Settings: undefined;
  EditProfile: undefined;
  EditCompany: undefined;
};

export const settingsRoutes = (
  <>
    <Stack.Screen name="Settings" component={SettingsScreen} />
    <Stack.Screen name="EditProfile" component={EditProfileScreen} />
    <Stack.Screen name="EditCompany" component={EditCompanyScreen} />
  </>
);
