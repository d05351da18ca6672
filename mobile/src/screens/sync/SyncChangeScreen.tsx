import { ChangeDetail } from '@/components/sync/ChangeDetail';
import { ChangeGoneScreen } from '@/components/sync/ChangeGoneScreen';
import { FileCompanyContext, useWaitingEntries } from '@/hooks/data';
import type { RootScreenProps } from '@/navigation/types';
import { listWaitingChanges } from '@/sync/changes/waitingChanges';

export function SyncChangeScreen({ route }: RootScreenProps<'SyncChange'>) {
  const change = listWaitingChanges(useWaitingEntries()).find(
    ({ entry }) => entry.mutation.id === route.params.mutationId,
  );
  if (!change) return <ChangeGoneScreen />;
  return (
    <FileCompanyContext value={change.entry.companyId}>
      <ChangeDetail change={change} />
    </FileCompanyContext>
  );
}
