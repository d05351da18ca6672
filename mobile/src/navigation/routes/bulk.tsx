export type BulkParamList = {
  BulkRegister: { templateItemId?: string; unitId?: string } | undefined;
  BindTags: { itemIds: string[] };
};

export const bulkRoutes = <></>;
