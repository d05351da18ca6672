import { ButtonSketch, CodesSketch, RecordSketch, ScanSketch, SymbolsSketch } from '../sketches';
import type { GroupIllustrations } from './types';

export const START_ILLUSTRATIONS: GroupIllustrations<'start'> = {
  account: (t) => [
    <>
      <RecordSketch icon="business-outline" />
      <ButtonSketch label={t('auth:createCompany.title')} icon="add" />
    </>,
    <>
      <SymbolsSketch
        symbols={[{ icon: 'mail-outline' }, { icon: 'key-outline' }, { icon: 'people-outline' }]}
        separator="arrow-forward"
      />
      <ButtonSketch label={t('members:invite.title')} icon="person-add-outline" />
    </>,
    <>
      <RecordSketch pictogram="fullBodyHarness" status="overdue" />
      <RecordSketch pictogram="connector" status="due" />
    </>,
  ],
  organization: (t) => [
    <>
      <SymbolsSketch
        symbols={[
          { icon: 'business-outline' },
          { icon: 'people-outline' },
          { pictogram: 'fullBodyHarness' },
        ]}
      />
      <ButtonSketch label={t('organization:empty.action')} icon="add" />
    </>,
    <>
      <RecordSketch icon="business-outline" />
      <RecordSketch icon="git-branch-outline" depth={1} />
    </>,
    <>
      <SymbolsSketch
        symbols={[{ icon: 'person-outline' }, { icon: 'git-network-outline' }]}
        separator="arrow-forward"
      />
    </>,
  ],
  tags: (t) => [
    <>
      <SymbolsSketch
        symbols={[{ icon: 'pricetag-outline' }, { icon: 'phone-portrait-outline' }]}
        separator="nfc"
      />
      <CodesSketch codes={['NTAG', 'ICODE']} />
    </>,
    <>
      <SymbolsSketch
        symbols={[
          { pictogram: 'connector' },
          { pictogram: 'anchorPoint' },
          { pictogram: 'pulley' },
        ]}
      />
      <CodesSketch codes={['On-metal']} />
    </>,
    <>
      <SymbolsSketch
        symbols={[{ pictogram: 'fullBodyHarness' }, { icon: 'pricetag-outline' }]}
        separator="add"
      />
    </>,
    <>
      <ScanSketch pictogram="helmet" />
      <ButtonSketch label={t('scan:bind.action')} icon="nfc" />
    </>,
  ],
  scan: (t) => [
    <>
      <ScanSketch pictogram="fullBodyHarness" />
    </>,
    <>
      <SymbolsSketch
        symbols={[
          { icon: 'qr-code-outline' },
          { icon: 'barcode-outline' },
          { icon: 'search-outline' },
        ]}
      />
      <CodesSketch codes={['H-00231']} />
    </>,
    <>
      <SymbolsSketch
        symbols={[{ icon: 'nfc' }, { icon: 'help-outline' }]}
        separator="arrow-forward"
      />
      <ButtonSketch label={t('scan:createItem')} icon="add" />
    </>,
  ],
};
