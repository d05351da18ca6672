export type ComplianceParamList = Record<never, never>;

export const complianceRoutes = <></>;
