export type WorkwearParamList = {
  Workwear: undefined;
  StockDetail: { stockId: string };
  /** `garmentType` presets the name, to add sizes to that garment. */
  AddGarment: { garmentType?: string } | undefined;
  ReceiveDelivery: { garmentType?: string } | undefined;
  IssueWorkwear: { workerId?: string; stockId?: string } | undefined;
  WorkwearHistory: { workerId: string };
};

export const workwearRoutes = <></>;
