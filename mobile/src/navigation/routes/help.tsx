export type HelpParamList = Record<never, never>;

export const helpRoutes = <></>;
