import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Role } from '@/api/types';
import { UnitField } from '@/components/equipment/UnitField';
import { Field, RadioRow, RowGroup, type IconName } from '@/components/ui';
import type { MemberForm } from '@/lib/members/memberForm';

const ROLES: readonly { role: Role; icon: IconName }[] = [
  { role: 'inspector', icon: 'clipboard-outline' },
  { role: 'manager', icon: 'people-outline' },
  { role: 'admin', icon: 'shield-checkmark-outline' },
];

interface RoleFieldsProps {
  control: Control<MemberForm>;
  isLocked?: boolean;
}

export function RoleFields({ control, isLocked = false }: RoleFieldsProps) {
  const { t } = useTranslation(['members', 'catalog']);
  const { field } = useController({ control, name: 'role' });
  return (
    <>
      <Field label={t('role')}>
        <RowGroup>
          {ROLES.map(({ role, icon }) => (
            <RadioRow
              key={role}
              icon={icon}
              title={t(`catalog:role.${role}`)}
              subtitle={t(`catalog:roleDescription.${role}`)}
              isChecked={field.value === role}
              disabled={isLocked && field.value !== role}
              onSelect={() => field.onChange(role)}
            />
          ))}
        </RowGroup>
      </Field>
      {field.value === 'manager' && (
        <UnitField control={control} name="unitId" label={t('branch')} hint={t('branchHint')} />
      )}
    </>
  );
}
