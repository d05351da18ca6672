import { useState } from 'react';

import { ChangeEditor } from '@/components/sync/ChangeEditor';
import { ChangeGoneScreen } from '@/components/sync/ChangeGoneScreen';
import { useWaitingEntries } from '@/hooks/data';
import type { RootScreenProps } from '@/navigation/types';

export function EditChangeScreen({ route }: RootScreenProps<'EditChange'>) {
  // The entry as it was when the form opened: a sync must not replace what is being typed.
  const [entry] = useState(
    useWaitingEntries().find(({ mutation }) => mutation.id === route.params.mutationId),
  );
  return entry ? <ChangeEditor entry={entry} /> : <ChangeGoneScreen />;
}
