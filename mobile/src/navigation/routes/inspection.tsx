export type InspectionParamList = Record<never, never>;

export const inspectionRoutes = <></>;
