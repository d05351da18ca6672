import { Children, isValidElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { AttachedDocument } from '@/api/types';
import { useAction } from '@/components/feedback/useAction';
import { Row, RowGroup, Spinner } from '@/components/ui';
import { useOpenPdf } from '@/hooks/equipment/useOpenPdf';

function DocumentRow({ document }: { document: AttachedDocument }) {
  const { t } = useTranslation('items');
  const openPdf = useOpenPdf();
  const { runAction, isRunning } = useAction();
  return (
    <Row
      icon="document-text-outline"
      title={document.name}
      value={t('documents.pdf')}
      trailing={isRunning ? <Spinner /> : undefined}
      onPress={() => runAction(() => openPdf(document))}
    />
  );
}

interface DocumentRowsProps {
  documents: readonly AttachedDocument[];
  /** More rows of the same card, after the documents. */
  children?: ReactNode;
}

export function DocumentRows({ documents, children }: DocumentRowsProps) {
  if (documents.length === 0 && !Children.toArray(children).some(isValidElement)) return null;
  return (
    <RowGroup>
      {documents.map((document) => (
        <DocumentRow key={document.fileRef} document={document} />
      ))}
      {children}
    </RowGroup>
  );
}
