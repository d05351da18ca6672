export type TransferParamList = Record<never, never>;

export const transferRoutes = <></>;
