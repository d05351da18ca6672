import { HandoverDetailScreen } from '@/screens/handover/HandoverDetailScreen';
import { HandoverScreen } from '@/screens/handover/HandoverScreen';
import { HandoverSignatureScreen } from '@/screens/handover/HandoverSignatureScreen';
import { LeaverScreen } from '@/screens/handover/LeaverScreen';

import { Stack } from '../stack';

export type HandoverParamList = {
  /** Resumes the worker's draft, if there is one. */
  Handover: { workerId?: string } | undefined;
  HandoverSignature: { workerId: string };
  HandoverDetail: { handoverId: string; isJustSigned?: boolean };
  Leaver: { workerId: string };
};

export const handoverRoutes = (
  <>
    <Stack.Screen name="Handover" component={HandoverScreen} />
    {/* The swipe that goes back would take strokes from the signature pad. */}
    <Stack.Screen
      name="HandoverSignature"
      component={HandoverSignatureScreen}
      options={{ gestureEnabled: false }}
    />
    <Stack.Screen name="HandoverDetail" component={HandoverDetailScreen} />
    <Stack.Screen name="Leaver" component={LeaverScreen} />
  </>
);
