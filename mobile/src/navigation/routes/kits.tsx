export type KitsParamList = Record<never, never>;

export const kitsRoutes = <></>;
