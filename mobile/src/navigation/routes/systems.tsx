export type SystemsParamList = {
  FallSystemDetail: { fallSystemId: string };
  FallSystemForm: { fallSystemId?: string; tagUid?: string } | undefined;
};

export const systemsRoutes = <></>;
