import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Worker } from '@/api/types';
import { List, NoMatchState, SearchField } from '@/components/ui';
import { SheetModal } from '@/components/ui/overlay/SheetModal';
import { useCompanyRecords } from '@/hooks/data';
import { useHoldings } from '@/hooks/workers/useHoldings';
import { isBlank } from '@/lib/text';
import { searchWorkers } from '@/lib/workers/workerList';
import { useRootNavigation } from '@/navigation/useRootNavigation';

import { NoWorkersState } from './NoWorkersState';
import { WorkerRow } from './WorkerRow';

interface WorkerSelectSheetProps {
  isOpen: boolean;
  title: string;
  label?: string;
  includesInactive?: boolean;
  /** Followed by `onClose`. */
  onSelect: (worker: Worker) => void;
  onClose: () => void;
}

export function WorkerSelectSheet({ isOpen, ...props }: WorkerSelectSheetProps) {
  return isOpen && <OpenWorkerSelectSheet {...props} />;
}

function OpenWorkerSelectSheet({
  includesInactive = false,
  onSelect,
  onClose,
  ...titleProps
}: Omit<WorkerSelectSheetProps, 'isOpen'>) {
  const { t } = useTranslation('workers');
  const navigation = useRootNavigation();
  const records = useCompanyRecords();
  const holdings = useHoldings();
  const [query, setQuery] = useState('');
  const workers = useMemo(
    () => searchWorkers(records, query).filter(({ active }) => active || includesInactive),
    [records, query, includesInactive],
  );

  function selectWorker(worker: Worker) {
    onSelect(worker);
    onClose();
  }

  const openForm = () => navigation.navigate('WorkerForm');

  // Not a `Sheet`, so that it can also be the content of a dialog.
  return (
    <SheetModal
      {...titleProps}
      layout="list"
      onClose={onClose}
      header={<SearchField placeholder={t('search')} value={query} onChangeText={setQuery} />}
    >
      <List
        items={workers}
        getKey={({ id }) => id}
        visibleRowCount={7}
        scrollResetKey={query}
        emptyState={
          isBlank(query) ? (
            <NoWorkersState onAdd={openForm} closeSheet={onClose} />
          ) : (
            <NoMatchState />
          )
        }
        renderItem={(worker) => (
          <WorkerRow
            worker={worker}
            holding={holdings.get(worker.id)}
            onPress={() => selectWorker(worker)}
          />
        )}
      />
    </SheetModal>
  );
}
