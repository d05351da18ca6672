import {
  ButtonSketch,
  CodesSketch,
  RecordSketch,
  SignatureSketch,
  SymbolsSketch,
} from '../sketches';
import type { GroupIllustrations } from './types';

export const PEOPLE_ILLUSTRATIONS: GroupIllustrations<'people'> = {
  workers: (t) => [
    <>
      <RecordSketch icon="person-outline" />
      <ButtonSketch label={t('workers:empty.action')} icon="add" />
    </>,
    <>
      <SymbolsSketch
        symbols={[{ pictogram: 'fullBodyHarness' }, { icon: 'person-outline' }]}
        separator="arrow-forward"
      />
      <ButtonSketch label={t('assignment:assign.action')} icon="nfc" />
    </>,
    <>
      <SymbolsSketch
        symbols={[{ icon: 'person-outline' }, { icon: 'business-outline' }]}
        separator="arrow-forward"
      />
      <ButtonSketch label={t('assignment:return.action')} icon="arrow-undo-outline" />
    </>,
  ],
  workwear: (t) => [
    <>
      <CodesSketch codes={['S', 'M', 'L', 'XL']} />
      <ButtonSketch label={t('workwear:garmentForm.title')} icon="add" />
    </>,
    <>
      <SymbolsSketch
        symbols={[{ pictogram: 'garment' }, { icon: 'person-outline' }]}
        separator="arrow-forward"
      />
      <ButtonSketch label={t('workwear:issue.action')} icon="arrow-forward" />
    </>,
    <>
      <RecordSketch pictogram="highVisibility" />
      <ButtonSketch label={t('workwear:close.return.label')} icon="arrow-undo-outline" />
    </>,
  ],
  handover: (t) => [
    <>
      <SymbolsSketch
        symbols={[{ pictogram: 'kit' }, { pictogram: 'helmet' }, { pictogram: 'garment' }]}
        separator="add"
      />
      <ButtonSketch label={t('handover:addEquipment')} icon="nfc" />
    </>,
    <>
      <SignatureSketch />
      <ButtonSketch label={t('handover:sign.submit')} icon="checkmark" />
    </>,
    <>
      <RecordSketch icon="document-text-outline" />
      <ButtonSketch label={t('handover:detail.open')} icon="arrow-forward" />
    </>,
  ],
};
