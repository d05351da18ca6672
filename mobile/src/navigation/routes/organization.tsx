export type OrganizationParamList = {
  UnitForm: { unitId?: string; parentId?: string } | undefined;
};

export const organizationRoutes = <></>;
