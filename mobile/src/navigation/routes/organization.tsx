export type OrganizationParamList = {
  Organization: undefined;
  UnitDetail: { unitId: string };
  UnitForm: { unitId?: string; parentId?: string } | undefined;
};

export const organizationRoutes = <></>;
