export type MembersParamList = Record<never, never>;

export const membersRoutes = <></>;
