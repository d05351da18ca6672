import { useTranslation } from 'react-i18next';

import { ActionBar, Button, RowGroup, Sheet } from '@/components/ui';
import type { Assessment } from '@/lib/inspection/assessment';

import { AssessmentRow } from './AssessmentRow';

interface StepsSheetProps {
  isOpen: boolean;
  title: string;
  steps: readonly Assessment[];
  onSelect: (step: Assessment) => void;
  onDiscard: (() => void) | undefined;
  onClose: () => void;
}

export function StepsSheet({ steps, onSelect, onDiscard, ...sheetProps }: StepsSheetProps) {
  const { t } = useTranslation('inspection');
  return (
    <Sheet
      {...sheetProps}
      footer={
        onDiscard && (
          <ActionBar>
            <Button variant="secondary" label={t('discard.action')} onPress={onDiscard} />
          </ActionBar>
        )
      }
    >
      <RowGroup>
        {steps.map((step) => (
          <AssessmentRow
            key={step.target.record.id}
            assessment={step}
            onPress={() => onSelect(step)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
