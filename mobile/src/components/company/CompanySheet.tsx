import { useTranslation } from 'react-i18next';

import { useAction } from '@/components/feedback/useAction';
import { useStatusChip } from '@/components/status/useStatusChip';
import {
  Avatar,
  Icon,
  joinLabelParts,
  ListRow,
  Notice,
  Row,
  RowGroup,
  Sheet,
  type StatusChipProps,
} from '@/components/ui';
import { useCompanyId, useCompanyViews, useTodayByCompanyId } from '@/hooks/data';
import { useFormats } from '@/i18n/useFormats';
import { buildDashboard } from '@/lib/home/dashboard';
import { sortByText } from '@/lib/text';
import { useSwitchCompany } from '@/navigation/companySwitch';
import { useRootNavigation } from '@/navigation/useRootNavigation';
import type { CompanyView } from '@/sync/view/companyView';

export function CompanySheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation(['home', 'auth']);
  const navigation = useRootNavigation();
  const views = sortByText(useCompanyViews(), (view) => view.company.name);
  const switchCompany = useSwitchCompany();
  const { runAction, errorMessage } = useAction();

  async function selectCompany(companyId: string): Promise<void> {
    await switchCompany(companyId);
    onClose();
  }

  function openScreen(name: 'JoinCompany' | 'CreateCompany'): void {
    onClose();
    navigation.navigate(name);
  }

  return (
    <Sheet isOpen title={t('switcher.title')} onClose={onClose}>
      {!!errorMessage && <Notice tone="danger" message={errorMessage} />}
      {views.map((view) => (
        <CompanyRow
          key={view.companyId}
          view={view}
          onPress={() => runAction(() => selectCompany(view.companyId))}
        />
      ))}
      <RowGroup>
        <Row
          icon="key-outline"
          title={t('auth:joinCompany.title')}
          onPress={() => openScreen('JoinCompany')}
        />
        <Row
          icon="add-circle-outline"
          title={t('auth:createCompany.title')}
          onPress={() => openScreen('CreateCompany')}
        />
      </RowGroup>
    </Sheet>
  );
}

/** Shows the count that the company's Home shows. */
function useOverdueChip(view: CompanyView): StatusChipProps {
  const { t } = useTranslation('home');
  const { formatNumber } = useFormats();
  const getStatusChip = useStatusChip();
  const today = useTodayByCompanyId()[view.companyId];
  if (view.status !== 'ready' || !today)
    return { label: t('switcher.notLoaded'), icon: 'cloud-download-outline', tone: 'neutral' };
  const { counts, tone } = buildDashboard(view.records, today);
  if (tone !== 'danger') return { ...getStatusChip('inService'), label: t('switcher.noneOverdue') };
  // Without an overdue item, the cause is a fall system or an item that is out of service.
  const label =
    counts.overdue > 0
      ? t('switcher.overdue', { count: counts.overdue, total: formatNumber(counts.overdue) })
      : t('summary.danger');
  return { ...getStatusChip('overdue'), label };
}

function CompanyRow({ view, onPress }: { view: CompanyView; onPress: () => void }) {
  const { t } = useTranslation(['home', 'catalog']);
  const isCurrent = view.companyId === useCompanyId();
  const status = useOverdueChip(view);
  const { name } = view.company;
  const roleName = t(`catalog:role.${view.scope.role}`);
  const currentLabel = isCurrent ? t('switcher.current') : undefined;
  return (
    <ListRow
      title={name}
      subtitle={roleName}
      leading={<Avatar name={name} variant={isCurrent ? 'strong' : 'muted'} />}
      status={status}
      trailing={isCurrent && <Icon name="checkmark-circle" size={26} />}
      accessibilityLabel={joinLabelParts(name, roleName, status.label, currentLabel)}
      onPress={onPress}
    />
  );
}
