export type AuthParamList = Record<never, never>;

/** The first screen of each group is the one that opens in that session state. */
export const signedOutRoutes = <></>;

export const profileMissingRoutes = <></>;

export const noCompanyRoutes = <></>;

export const authRoutes = <></>;
