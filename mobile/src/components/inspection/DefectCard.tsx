import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Defect } from '@/api/types';
import { Card, Icon, Text } from '@/components/ui';
import { useFormats } from '@/i18n/useFormats';
import type { DefectDecision } from '@/lib/inspection/findings';

import { AnswerButton, type AnswerAppearance } from './AnswerButton';

const ANSWERS: ({ decision: DefectDecision } & AnswerAppearance)[] = [
  { decision: 'resolved', icon: 'checkmark', tone: 'success' },
  { decision: 'present', icon: 'close', tone: 'danger' },
];

interface DefectCardProps {
  defect: Defect;
  decision: DefectDecision | undefined;
  onDecide: (decision: DefectDecision) => void;
}

export function DefectCard({ defect, decision, onDecide }: DefectCardProps) {
  const { t } = useTranslation(['inspection', 'catalog']);
  const { formatRecentInstant } = useFormats();
  const title = t(`catalog:defectKind.${defect.kind}`);
  return (
    <Card outline="danger">
      <View className="flex-row gap-2.5">
        <Icon name="ban" color="danger" />
        <View className="flex-1">
          <Text variant="bodyStrong" color="danger">
            {title}
          </Text>
          {!!defect.note && <Text>{defect.note}</Text>}
          <Text variant="secondary">
            {t('defect.openedAt', { date: formatRecentInstant(defect.at) })}
          </Text>
        </View>
      </View>
      <View role="radiogroup" className="flex-row gap-2">
        {ANSWERS.map((answer) => (
          <AnswerButton
            key={answer.decision}
            {...answer}
            label={t(`defect.${answer.decision}`)}
            question={title}
            isSelected={decision === answer.decision}
            onSelect={() => onDecide(answer.decision)}
          />
        ))}
      </View>
    </Card>
  );
}
