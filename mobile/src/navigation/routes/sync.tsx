export type SyncParamList = Record<never, never>;

export const syncRoutes = <></>;
