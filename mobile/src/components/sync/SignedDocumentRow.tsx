import { useTranslation } from 'react-i18next';

import { useAction } from '@/components/feedback/useAction';
import { Row, RowGroup, Spinner } from '@/components/ui';
import { useSignedDocument } from '@/hooks/sync/useSignedDocument';
import type { OutboxEntry } from '@/sync/outbox/types';

export function SignedDocumentRow({ entry }: { entry: OutboxEntry }) {
  const { t } = useTranslation('sync');
  const signedDocument = useSignedDocument(entry);
  const { runAction, isRunning } = useAction();
  if (!signedDocument) return null;
  return (
    <RowGroup>
      <Row
        icon="document-text-outline"
        title={t(`document.${signedDocument.kind}`)}
        subtitle={t('document.hint')}
        trailing={isRunning ? <Spinner /> : undefined}
        onPress={() => runAction(signedDocument.open)}
      />
    </RowGroup>
  );
}
