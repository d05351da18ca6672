import { ButtonSketch, CodesSketch, RecordSketch, ScanSketch, SymbolsSketch } from '../sketches';
import type { GroupIllustrations } from './types';

export const EQUIPMENT_ILLUSTRATIONS: GroupIllustrations<'equipment'> = {
  items: (t) => [
    <>
      <SymbolsSketch
        symbols={[
          { pictogram: 'fullBodyHarness' },
          { pictogram: 'helmet' },
          { pictogram: 'connector' },
        ]}
      />
      <ButtonSketch label={t('items:add.item')} icon="add" />
    </>,
    <>
      <CodesSketch codes={['H-00231', 'EN 361']} />
      <ButtonSketch label={t('scan:bind.action')} icon="nfc" />
    </>,
    <>
      <RecordSketch pictogram="fullBodyHarness" status="inService" />
      <RecordSketch pictogram="lanyard" status="outOfService" />
    </>,
  ],
  bulk: (t) => [
    <>
      <SymbolsSketch
        symbols={[
          { pictogram: 'connector' },
          { pictogram: 'connector' },
          { pictogram: 'connector' },
        ]}
      />
      <ButtonSketch label={t('items:add.many')} icon="copy-outline" />
    </>,
    <>
      <CodesSketch codes={['K-0098', 'K-0147']} />
      <ButtonSketch label={t('bulk:serials.review')} icon="arrow-forward" />
    </>,
    <>
      <ScanSketch pictogram="connector" />
    </>,
  ],
  kits: (t) => [
    <>
      <RecordSketch pictogram="kit" status="empty" />
      <ButtonSketch label={t('items:add.kit')} icon="add" />
    </>,
    <>
      <SymbolsSketch
        symbols={[
          { pictogram: 'fullBodyHarness' },
          { pictogram: 'lanyard' },
          { pictogram: 'connector' },
        ]}
        separator="add"
      />
      <ButtonSketch label={t('kits:parts.add')} icon="nfc" />
    </>,
    <>
      <RecordSketch pictogram="kit" status="overdue" />
      <RecordSketch pictogram="lanyard" status="overdue" depth={1} />
    </>,
  ],
  systems: (t) => [
    <>
      <SymbolsSketch
        symbols={[
          { pictogram: 'anchorPoint' },
          { pictogram: 'horizontalLifeline' },
          { pictogram: 'rigidRail' },
        ]}
      />
      <ButtonSketch label={t('items:add.fallSystem')} icon="add" />
    </>,
    <>
      <RecordSketch pictogram="anchorPoint" status="inService" />
      <ButtonSketch label={t('systems:parts.add')} icon="add" />
    </>,
    <>
      <RecordSketch pictogram="horizontalLifeline" status="outOfService" />
      <RecordSketch pictogram="anchorPoint" status="outOfService" depth={1} />
    </>,
  ],
};
