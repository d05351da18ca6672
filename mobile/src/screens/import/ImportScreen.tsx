import { useAction } from '@/components/feedback/useAction';
import { CommitStep } from '@/components/import/CommitStep';
import { MatchColumnsStep } from '@/components/import/MatchColumnsStep';
import { PickFileStep } from '@/components/import/PickFileStep';
import { PreviewStep } from '@/components/import/PreviewStep';
import { useDiscardGuard } from '@/components/ui';
import { useConfirmedImport } from '@/hooks/import/useImportCommit';
import { useImportPreview, type UploadedSpreadsheet } from '@/hooks/import/useImportPreview';
import type { RootScreenProps } from '@/navigation/types';

export function ImportScreen({ route, navigation }: RootScreenProps<'Import'>) {
  const {
    upload,
    isLoading,
    errorMessage,
    pickFile,
    changeOptions,
    openPreview,
    closePreview,
    closeFile,
  } = useImportPreview();
  const { value: confirmedImport, saveDraft, removeDraft } = useConfirmedImport();
  const { runAction } = useAction();
  useDiscardGuard(!!upload && !confirmedImport);

  function confirmImport({ preview, kind, fileName }: UploadedSpreadsheet) {
    return saveDraft({ id: preview.id, kind, fileName });
  }

  function forgetImport() {
    closeFile();
    void runAction(removeDraft);
  }

  if (confirmedImport) {
    return (
      <CommitStep
        confirmedImport={confirmedImport}
        shouldStart={upload?.preview.id === confirmedImport.id}
        onClose={forgetImport}
        onOpenRecords={() => {
          if (confirmedImport.kind === 'workers') navigation.popTo('Workers');
          else navigation.popTo('Tabs', { screen: 'Equipment' });
          forgetImport();
        }}
      />
    );
  }

  if (!upload) {
    return (
      <PickFileStep
        initialKind={route.params?.kind ?? 'items'}
        isLoading={isLoading}
        errorMessage={errorMessage}
        onPickFile={pickFile}
      />
    );
  }

  return upload.step === 'preview' ? (
    <PreviewStep upload={upload} onConfirm={() => confirmImport(upload)} onBack={closePreview} />
  ) : (
    <MatchColumnsStep
      upload={upload}
      isLoading={isLoading}
      errorMessage={errorMessage}
      onChangeOptions={(options) => changeOptions(upload, options)}
      onContinue={() => openPreview(upload)}
      onBack={closeFile}
    />
  );
}
