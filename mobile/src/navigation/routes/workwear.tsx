export type WorkwearParamList = Record<never, never>;

export const workwearRoutes = <></>;
