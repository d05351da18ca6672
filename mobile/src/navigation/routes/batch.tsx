export type BatchParamList = Record<never, never>;

export const batchRoutes = <></>;
