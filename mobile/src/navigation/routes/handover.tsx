export type HandoverParamList = {
  /** Resumes the worker's draft, if there is one. */
  Handover: { workerId?: string } | undefined;
  HandoverSignature: { workerId: string };
  HandoverDetail: { handoverId: string; isJustSigned?: boolean };
  Leaver: { workerId: string };
};

export const handoverRoutes = <></>;
