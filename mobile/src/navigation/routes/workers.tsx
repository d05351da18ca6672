export type WorkersParamList = Record<never, never>;

export const workersRoutes = <></>;
