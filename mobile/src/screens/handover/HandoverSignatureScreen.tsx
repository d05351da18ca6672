import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import type { Worker } from '@/api/types';
import { RoleGate } from '@/components/feedback/RoleGate';
import { ReceiptLines } from '@/components/handover/ReceiptLines';
import { SigningScreen } from '@/components/inspection/SigningScreen';
import { Header, SectionLabel, Text } from '@/components/ui';
import { useCompanyView } from '@/hooks/data';
import { useSignHandover } from '@/hooks/handover/useSignHandover';
import { joinDetails } from '@/lib/equipment/targetDisplay';
import { countPieces } from '@/lib/handover/handoverPayload';
import { canAssignEquipment } from '@/lib/permissions';
import type { RootScreenProps } from '@/navigation/types';

function HandoverSignature({ worker }: { worker: Worker }) {
  const { t } = useTranslation('handover');
  const { lines, blocker, ...signing } = useSignHandover(worker);
  return (
    <SigningScreen
      {...signing}
      header={<Header label={t('step.sign')} title={t('sign.title')} />}
      signerCaption={joinDetails(worker.fullName, worker.employeeCode)}
      blockerMessage={blocker && t(`blocker.${blocker}`)}
      saveLabel={t('sign.submit')}
    >
      <ScrollView contentContainerClassName="gap-3 px-gutter pb-2">
        <Text variant="secondary" color="primary">
          {t('statement')}
        </Text>
        <SectionLabel label={t('pieceCount', { count: countPieces(lines) })} />
        <ReceiptLines lines={lines} />
      </ScrollView>
    </SigningScreen>
  );
}

export function HandoverSignatureScreen({ route }: RootScreenProps<'HandoverSignature'>) {
  const { t } = useTranslation('handover');
  const worker = useCompanyView((view) => view.records.workers.get(route.params.workerId));
  return (
    <RoleGate kind="list" title={t('title')} isAllowed={canAssignEquipment}>
      {worker && <HandoverSignature worker={worker} />}
    </RoleGate>
  );
}
