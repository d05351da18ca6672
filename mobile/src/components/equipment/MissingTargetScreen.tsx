import { useTranslation } from 'react-i18next';

import type { TargetType } from '@/api/types';
import { FallbackScreen } from '@/components/feedback/FallbackScreen';

/** Stands in for a detail screen before the first pull, or once its record is gone. */
export function MissingTargetScreen({ targetType }: { targetType: TargetType }) {
  const { t } = useTranslation('catalog');
  return <FallbackScreen title={t(`targetType.${targetType}`)} />;
}
