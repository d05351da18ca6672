import { useTranslation } from 'react-i18next';

import { ChecklistEditor } from '@/components/checklists/ChecklistEditor';
import { RoleGate } from '@/components/feedback/RoleGate';
import { getCategoryName } from '@/lib/categories';
import { canEditChecklists } from '@/lib/permissions';
import type { RootScreenProps } from '@/navigation/types';

export function ChecklistEditorScreen({ route }: RootScreenProps<'ChecklistEditor'>) {
  const { t } = useTranslation('compliance');
  const { t: translateCatalog } = useTranslation('catalog');
  const category = route.params?.category ?? '';
  const title = category ? getCategoryName(translateCatalog, category) : t('editor.newTitle');
  return (
    <RoleGate kind="form" title={title} isAllowed={canEditChecklists}>
      <ChecklistEditor title={title} category={category} />
    </RoleGate>
  );
}
