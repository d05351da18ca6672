import type { HelpTopic } from '@/help/topics';
import { HelpScreen } from '@/screens/help/HelpScreen';
import { ManualPageScreen } from '@/screens/help/ManualPageScreen';
import { TutorialScreen } from '@/screens/help/TutorialScreen';

import { Stack } from '../stack';

export type HelpParamList = {
  Help: undefined;
  Tutorial: { topic: HelpTopic };
  ManualPage: { topic: HelpTopic; sectionIndex?: number };
};

export const helpRoutes = (
  <>
    <Stack.Screen name="Help" component={HelpScreen} />
    <Stack.Screen name="Tutorial" component={TutorialScreen} />
    <Stack.Screen name="ManualPage" component={ManualPageScreen} />
  </>
);
