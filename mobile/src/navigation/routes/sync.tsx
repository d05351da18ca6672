export type SyncParamList = {
  Sync: undefined;
  SyncChange: { mutationId: string };
  EditChange: { mutationId: string };
  Activity: undefined;
};

export const syncRoutes = <></>;
