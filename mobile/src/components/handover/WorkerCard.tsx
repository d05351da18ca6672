import type { ReactNode } from 'react';

import type { Worker } from '@/api/types';
import { Avatar, ListRow } from '@/components/ui';
import { useCompanyView } from '@/hooks/data';
import { joinDetails } from '@/lib/equipment/targetDisplay';

export function WorkerCard({ worker, trailing }: { worker: Worker; trailing?: ReactNode }) {
  const unitName = useCompanyView((view) => view.records.units.get(worker.unitId)?.name);
  return (
    <ListRow
      title={worker.fullName}
      subtitle={joinDetails(worker.employeeCode, unitName)}
      leading={<Avatar name={worker.fullName} variant="strong" />}
      trailing={trailing}
    />
  );
}
