import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { HelpTopic } from '@/help/topics';

import { DATA_ILLUSTRATIONS } from './data';
import { EQUIPMENT_ILLUSTRATIONS } from './equipment';
import { INSPECTIONS_ILLUSTRATIONS } from './inspections';
import { PEOPLE_ILLUSTRATIONS } from './people';
import { START_ILLUSTRATIONS } from './start';
import { NAMESPACES } from './types';

const ILLUSTRATIONS = {
  ...START_ILLUSTRATIONS,
  ...EQUIPMENT_ILLUSTRATIONS,
  ...INSPECTIONS_ILLUSTRATIONS,
  ...PEOPLE_ILLUSTRATIONS,
  ...DATA_ILLUSTRATIONS,
};

/** Returns one illustration for each step of `help:topics.<topic>.steps`, in the same order. */
export function useIllustrations(topic: HelpTopic): ReactNode[] {
  const { t } = useTranslation(NAMESPACES);
  return ILLUSTRATIONS[topic](t);
}
