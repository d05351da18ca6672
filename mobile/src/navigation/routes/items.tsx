export type ItemsParamList = Record<never, never>;

export const itemsRoutes = <></>;
