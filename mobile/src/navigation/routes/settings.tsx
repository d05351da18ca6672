export type SettingsParamList = Record<never, never>;

export const settingsRoutes = <></>;
