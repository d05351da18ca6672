export type OrganizationParamList = Record<never, never>;

export const organizationRoutes = <></>;
