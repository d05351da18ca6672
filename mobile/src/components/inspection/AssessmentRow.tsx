import { useTranslation } from 'react-i18next';

import { Row } from '@/components/ui';
import { getTargetShortLabel } from '@/lib/equipment/targetDisplay';
import { describeUnfitReason, type Assessment } from '@/lib/inspection/assessment';

import { VERDICT_APPEARANCES } from './verdictAppearance';

/** One record of an unsigned inspection: its verdict, or what is left to do. */
export function AssessmentRow({
  assessment,
  onPress,
}: {
  assessment: Assessment;
  onPress: () => void;
}) {
  const { t } = useTranslation('inspection');
  const { blocker, verdict, target } = assessment;
  const { icon, tone } = VERDICT_APPEARANCES[blocker && verdict === 'fit' ? 'unfinished' : verdict];
  return (
    <Row
      icon={icon}
      iconColor={tone}
      title={getTargetShortLabel(target)}
      subtitle={blocker ? t(`blocker.${blocker}`) : describeUnfitReason(t, assessment)}
      onPress={onPress}
    />
  );
}
