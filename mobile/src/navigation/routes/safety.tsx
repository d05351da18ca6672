export type SafetyParamList = Record<never, never>;

export const safetyRoutes = <></>;
