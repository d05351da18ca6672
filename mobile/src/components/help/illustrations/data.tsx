import { ButtonSketch, CodesSketch, RecordSketch, SymbolsSketch } from '../sketches';
import type { GroupIllustrations } from './types';

export const DATA_ILLUSTRATIONS: GroupIllustrations<'data'> = {
  sync: (t) => [
    <>
      <SymbolsSketch
        symbols={[{ icon: 'cloud-offline-outline' }, { icon: 'phone-portrait-outline' }]}
        separator="arrow-forward"
      />
    </>,
    <>
      <SymbolsSketch
        symbols={[{ icon: 'phone-portrait-outline' }, { icon: 'cloud-done-outline' }]}
        separator="arrow-forward"
      />
      <ButtonSketch label={t('sync:syncNow')} icon="sync" />
    </>,
    <>
      <ButtonSketch label={t('sync:decision.keepMine.label')} icon="phone-portrait-outline" />
      <ButtonSketch label={t('sync:decision.keepTheirs.label')} icon="people-outline" />
    </>,
    <>
      <RecordSketch icon="clipboard-outline" />
      <RecordSketch icon="person-outline" />
    </>,
  ],
  import: (t) => [
    <>
      <CodesSketch codes={['XLSX', 'CSV']} />
      <ButtonSketch label={t('transfer:import.pick.action')} icon="document-outline" />
    </>,
    <>
      <SymbolsSketch
        symbols={[{ icon: 'grid-outline' }, { icon: 'list-outline' }]}
        separator="arrow-forward"
      />
      <ButtonSketch label={t('transfer:import.columns.action')} icon="arrow-forward" />
    </>,
    <>
      <RecordSketch pictogram="helmet" status="inService" />
      <RecordSketch pictogram="sling" status="outOfService" />
    </>,
  ],
  export: (t) => [
    <>
      <SymbolsSketch
        symbols={[{ icon: 'phone-portrait-outline' }, { icon: 'cloud-done-outline' }]}
        separator="arrow-forward"
      />
    </>,
    <>
      <SymbolsSketch
        symbols={[
          { icon: 'grid-outline' },
          { icon: 'document-text-outline' },
          { icon: 'archive-outline' },
        ]}
      />
      <ButtonSketch label={t('export:submit')} icon="share-outline" />
    </>,
    <>
      <RecordSketch pictogram="fullBodyHarness" status="inService" />
      <ButtonSketch label={t('export:card.title')} icon="document-text-outline" />
    </>,
  ],
};
