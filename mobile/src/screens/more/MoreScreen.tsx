import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';

import { CompanySwitcher } from '@/components/company/CompanySwitcher';
import { listMoreSections } from '@/components/more/moreLinks';
import { LargeHeader, Row, RowGroup, Screen, SectionLabel } from '@/components/ui';
import { useRole, useUser } from '@/hooks/data';
import type { TabScreenProps } from '@/navigation/types';

export function MoreScreen({ navigation }: TabScreenProps<'More'>) {
  const { t } = useTranslation(['home', 'common']);
  const { name } = useUser();
  const sections = listMoreSections(useRole());
  return (
    <Screen header={<LargeHeader label={name ?? undefined} title={t('common:tabs.more')} />}>
      <CompanySwitcher />
      {sections.map(({ key, links }) => (
        <Fragment key={key}>
          <SectionLabel label={t(`more.sections.${key}`)} />
          <RowGroup>
            {links.map(({ route, icon }) => (
              <Row
                key={route}
                icon={icon}
                title={t(`more.${route}.title`)}
                subtitle={t(`more.${route}.subtitle`)}
                onPress={() => navigation.navigate(route)}
              />
            ))}
          </RowGroup>
        </Fragment>
      ))}
    </Screen>
  );
}
