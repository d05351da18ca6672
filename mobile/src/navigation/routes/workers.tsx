export type WorkersParamList = {
  /** `unitId` limits the list to that unit and its sub-units. */
  Workers: { unitId?: string } | undefined;
  WorkerDetail: { workerId: string };
  WorkerForm: { workerId?: string; unitId?: string } | undefined;
};

export const workersRoutes = <></>;
