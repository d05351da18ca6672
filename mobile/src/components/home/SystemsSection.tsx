import { useTranslation } from 'react-i18next';

import { TargetRow } from '@/components/equipment/TargetRow';
import { Pictogram, Row, RowGroup, SectionLabel } from '@/components/ui';
import { joinDetails } from '@/lib/equipment/targetDisplay';
import type { SystemsOverview } from '@/lib/home/dashboard';
import { useRootNavigation } from '@/navigation/useRootNavigation';

const MAX_ROW_COUNT = 3;

/** The systems that must not be used, and the link to all of them. */
export function SystemsSection({ systems }: { systems: SystemsOverview }) {
  const { t } = useTranslation('home');
  const navigation = useRootNavigation();
  const { totalCount, dueCount, unsafeSystems } = systems;
  const findingText = joinDetails(
    unsafeSystems.length > 0 && t('systems.unsafe', { count: unsafeSystems.length }),
    dueCount > 0 && t('systems.due', { count: dueCount }),
  );
  const noFindingText = t(totalCount > 0 ? 'systems.inService' : 'systems.none');
  return (
    <>
      {unsafeSystems.length > 0 && <SectionLabel label={t('systems.attention')} color="danger" />}
      {unsafeSystems.slice(0, MAX_ROW_COUNT).map((record) => (
        <TargetRow key={record.id} target={{ targetType: 'fallSystem', record }} />
      ))}
      <RowGroup>
        <Row
          leading={<Pictogram name="horizontalLifeline" size={26} />}
          title={t('systems.title')}
          subtitle={findingText || noFindingText}
          onPress={() =>
            navigation.navigate('Tabs', { screen: 'Equipment', params: { segment: 'fallSystems' } })
          }
        />
      </RowGroup>
    </>
  );
}
