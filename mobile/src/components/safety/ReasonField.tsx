import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Field, RadioRow, RowGroup, type IconName } from '@/components/ui';
import type { SafetyForm, SafetyReason } from '@/lib/safety/safetyForm';

const REASON_ICONS: Record<SafetyReason, IconName> = {
  damage: 'cut-outline',
  fallArrest: 'trending-down-outline',
  recall: 'megaphone-outline',
  missing: 'help-circle-outline',
  endOfLife: 'hourglass-outline',
  other: 'chatbox-ellipses-outline',
  repair: 'construct-outline',
  manufacturerService: 'business-outline',
  wash: 'water-outline',
};

interface ReasonFieldProps {
  control: Control<SafetyForm>;
  label: string;
  reasons: readonly SafetyReason[];
}

export function ReasonField({ control, label, reasons }: ReasonFieldProps) {
  const { t } = useTranslation('safety');
  const { field } = useController({ control, name: 'reason' });
  return (
    <Field label={label}>
      <RowGroup>
        {reasons.map((reason) => (
          <RadioRow
            key={reason}
            icon={REASON_ICONS[reason]}
            title={t(`reason.${reason}.title`)}
            subtitle={t(`reason.${reason}.hint`)}
            isChecked={field.value === reason}
            onSelect={() => field.onChange(reason)}
          />
        ))}
      </RowGroup>
    </Field>
  );
}
