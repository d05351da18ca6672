export type SafetyParamList = {
  Quarantine: { targetType: 'item' | 'kit' | 'fallSystem'; targetId: string };
  Service: { targetType: 'item' | 'fallSystem'; targetId: string };
  Retire: { targetType: 'item' | 'fallSystem'; targetId: string };
  Recalls: undefined;
  RecallForm: undefined;
  RecallDetail: { recallId: string };
};

export const safetyRoutes = <></>;
