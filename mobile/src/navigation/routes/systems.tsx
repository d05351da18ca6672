export type SystemsParamList = Record<never, never>;

export const systemsRoutes = <></>;
