export type HandoverParamList = Record<never, never>;

export const handoverRoutes = <></>;
