export type BulkParamList = Record<never, never>;

export const bulkRoutes = <></>;
