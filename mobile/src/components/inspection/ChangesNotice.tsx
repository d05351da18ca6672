import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui';
import type { DraftChange } from '@/lib/inspection/inspectionDraft';

export function ChangesNotice({ changes }: { changes: readonly DraftChange[] }) {
  const { t } = useTranslation('inspection');
  if (changes.length === 0) return null;
  const lines = changes.map(({ kind, label }) => t(`changes.${kind}`, { label }));
  return <Notice tone="warning" title={t('changes.title')} message={lines.join('\n')} />;
}
