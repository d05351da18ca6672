import { ChangeEditor } from '@/components/sync/ChangeEditor';
import { ChangeGoneScreen } from '@/components/sync/ChangeGoneScreen';
import { useWaitingEntries } from '@/hooks/data';
import { useEditedRecord } from '@/hooks/equipment/useEditedRecord';
import type { RootScreenProps } from '@/navigation/types';

export function EditChangeScreen({ route }: RootScreenProps<'EditChange'>) {
  const entry = useEditedRecord(
    useWaitingEntries().find(({ mutation }) => mutation.id === route.params.mutationId),
  );
  return entry ? <ChangeEditor entry={entry} /> : <ChangeGoneScreen />;
}
