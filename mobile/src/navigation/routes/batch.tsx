export type BatchParamList = {
  /** Each parameter preselects what the batch is expected to cover. */
  BatchSetup: { unitId?: string; workerId?: string; itemIds?: string[] } | undefined;
  BatchDetail: { batchId: string };
};

export const batchRoutes = <></>;
