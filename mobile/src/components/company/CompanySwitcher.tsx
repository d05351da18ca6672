import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, joinLabelParts, Text, Touchable } from '@/components/ui';
import { useCompany, useRole } from '@/hooks/data';

import { CompanySheet } from './CompanySheet';

/** Names the current company and role, and opens the list of the user's companies. */
export function CompanySwitcher() {
  const { t } = useTranslation(['home', 'catalog']);
  const { name } = useCompany();
  const roleName = t(`catalog:role.${useRole()}`);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Touchable
        accessibilityLabel={joinLabelParts(t('switcher.open'), name, roleName)}
        onPress={() => setIsOpen(true)}
        className="flex-row items-center gap-2 rounded-control border border-border bg-surface px-3.5 py-2"
      >
        <Icon name="business" size={20} />
        <View className="flex-1 flex-row flex-wrap gap-x-2">
          <Text variant="secondaryStrong" numberOfLines={1} className="shrink">
            {name}
          </Text>
          <Text variant="secondary">{roleName}</Text>
        </View>
        <Icon name="chevron-down" size={18} />
      </Touchable>
      {isOpen && <CompanySheet onClose={() => setIsOpen(false)} />}
    </>
  );
}
