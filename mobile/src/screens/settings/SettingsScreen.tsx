import { useTranslation } from 'react-i18next';

import { AccountActions } from '@/components/settings/AccountActions';
import { CompanySection } from '@/components/settings/CompanySection';
import { PreferenceSection } from '@/components/settings/PreferenceSection';
import { Avatar, Header, Icon, joinLabelParts, ListRow, Screen } from '@/components/ui';
import { useUser } from '@/hooks/data';
import { joinDetails } from '@/lib/equipment/targetDisplay';
import type { RootScreenProps } from '@/navigation/types';

export function SettingsScreen({ navigation }: RootScreenProps<'Settings'>) {
  const { t } = useTranslation('settings');
  const user = useUser();
  const name = user.name ?? user.email;
  return (
    <Screen header={<Header title={t('title')} />}>
      <ListRow
        title={name}
        subtitle={joinDetails(user.firm, user.qualification) || t('editProfile')}
        leading={<Avatar name={name} variant="strong" />}
        trailing={<Icon name="chevron-forward" size={18} />}
        accessibilityLabel={joinLabelParts(t('editProfile'), name)}
        onPress={() => navigation.navigate('EditProfile')}
      />
      <PreferenceSection />
      <CompanySection />
      <AccountActions />
    </Screen>
  );
}
