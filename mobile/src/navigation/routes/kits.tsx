export type KitsParamList = {
  KitDetail: { kitId: string };
  KitForm: { kitId?: string; tagUid?: string } | undefined;
};

export const kitsRoutes = <></>;
