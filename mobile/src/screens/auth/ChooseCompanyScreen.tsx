import { useTranslation } from 'react-i18next';

import { LostCompanyNotice } from '@/components/company/LostCompanyNotice';
import { AccountActions } from '@/components/settings/AccountActions';
import {
  Button,
  LargeHeader,
  ListRow,
  Icon,
  Notice,
  Screen,
  SummaryCard,
  Text,
  Thumbnail,
} from '@/components/ui';
import { useUser } from '@/hooks/data';
import { useUnsentCount } from '@/hooks/settings/useUnsentCount';
import { getFirstName } from '@/lib/auth/profileForm';
import type { RootScreenProps } from '@/navigation/types';

export function ChooseCompanyScreen({ navigation }: RootScreenProps<'ChooseCompany'>) {
  const { t } = useTranslation('auth');
  const user = useUser();
  const hasUnsentWork = useUnsentCount() > 0;
  return (
    <Screen header={<LargeHeader title={t('chooseCompany.title', { name: getFirstName(user) })} />}>
      <Text color="secondary" className="pb-2">
        {t('chooseCompany.message')}
      </Text>
      <LostCompanyNotice />
      {hasUnsentWork && (
        <Notice
          tone="warning"
          message={t('chooseCompany.unsentWork')}
          onPress={() => navigation.navigate('Sync')}
        />
      )}
      <SummaryCard>
        <Text variant="label">{t('chooseCompany.createLabel')}</Text>
        <Text variant="title">{t('chooseCompany.createTitle')}</Text>
        <Text variant="secondary">{t('createCompany.description')}</Text>
        <Button
          label={t('createCompany.title')}
          icon="arrow-forward"
          onPress={() => navigation.navigate('CreateCompany')}
        />
      </SummaryCard>
      <ListRow
        title={t('joinCompany.title')}
        subtitle={t('joinCompany.description')}
        leading={<Thumbnail icon="key-outline" />}
        trailing={<Icon name="chevron-forward" size={18} />}
        onPress={() => navigation.navigate('JoinCompany')}
      />
      <AccountActions />
    </Screen>
  );
}
