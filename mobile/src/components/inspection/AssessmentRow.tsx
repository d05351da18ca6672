import { useTranslation } from 'react-i18next';

import { joinLabelParts, Row } from '@/components/ui';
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
  const state = blocker && verdict === 'fit' ? 'unfinished' : verdict;
  const { icon, tone } = VERDICT_APPEARANCES[state];
  const title = getTargetShortLabel(target);
  const subtitle = blocker ? t(`blocker.${blocker}`) : describeUnfitReason(t, assessment);
  return (
    <Row
      icon={icon}
      iconColor={tone}
      title={title}
      subtitle={subtitle}
      accessibilityLabel={joinLabelParts(title, subtitle, t(`state.${state}`))}
      onPress={onPress}
    />
  );
}
