export type ScanParamList = {
  Scan: undefined;
};

export const scanRoutes = <></>;
