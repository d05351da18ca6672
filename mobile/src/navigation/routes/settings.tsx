export type SettingsParamList = {
  Settings: undefined;
  EditProfile: undefined;
  EditCompany: undefined;
};

export const settingsRoutes = <></>;
