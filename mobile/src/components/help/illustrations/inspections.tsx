import {
  AnswerSketch,
  ButtonSketch,
  ChartSketch,
  CodesSketch,
  RecordSketch,
  SignatureSketch,
  SymbolsSketch,
} from '../sketches';
import type { GroupIllustrations } from './types';

export const INSPECTIONS_ILLUSTRATIONS: GroupIllustrations<'inspections'> = {
  inspection: (t) => [
    <>
      <RecordSketch pictogram="fullBodyHarness" status="due" />
      <ButtonSketch label={t('items:actions.inspect')} icon="arrow-forward" />
    </>,
    <>
      <AnswerSketch answer="pass" />
      <AnswerSketch answer="fail" />
    </>,
    <>
      <SignatureSketch />
      <ButtonSketch label={t('inspection:review.save')} icon="checkmark" />
    </>,
    <>
      <SymbolsSketch
        symbols={[
          { icon: 'clipboard-outline' },
          { icon: 'document-text-outline' },
          { icon: 'share-outline' },
        ]}
        separator="arrow-forward"
      />
    </>,
  ],
  batch: (t) => [
    <>
      <RecordSketch pictogram="rope" status="due" />
      <ButtonSketch label={t('batch:setup.start')} icon="nfc" />
    </>,
    <>
      <AnswerSketch answer="pass" />
      <ButtonSketch label={t('batch:finish.fit')} icon="nfc" />
    </>,
    <>
      <SignatureSketch />
      <ButtonSketch label={t('batch:detail.openCertificate')} icon="document-text-outline" />
    </>,
  ],
  deadlines: (t) => [
    <>
      <RecordSketch pictogram="lanyard" status="overdue" />
      <RecordSketch pictogram="helmet" status="due" />
    </>,
    <>
      <ChartSketch />
    </>,
    <>
      <SymbolsSketch
        symbols={[{ icon: 'calendar-outline' }, { icon: 'notifications-outline' }]}
        separator="arrow-forward"
      />
      <ButtonSketch label={t('deadlines:permission.turnOn')} icon="notifications-outline" />
    </>,
  ],
  safety: (t) => [
    <>
      <RecordSketch pictogram="lanyard" status="outOfService" />
      <ButtonSketch label={t('safety:quarantine.submit')} icon="ban" />
    </>,
    <>
      <SymbolsSketch
        symbols={[
          { pictogram: 'fullBodyHarness' },
          { pictogram: 'energyAbsorber' },
          { pictogram: 'anchorPoint' },
        ]}
        separator="add"
      />
      <ButtonSketch label={t('safety:reason.fallArrest.title')} icon="warning-outline" />
    </>,
    <>
      <CodesSketch codes={['K-0098', 'K-0147']} />
      <ButtonSketch label={t('safety:recall.form.title')} icon="megaphone-outline" />
    </>,
    <>
      <RecordSketch pictogram="rope" status="retired" />
    </>,
  ],
  compliance: (t) => [
    <>
      <RecordSketch pictogram="fullBodyHarness" status="inService" />
      <RecordSketch pictogram="rope" status="expired" />
    </>,
    <>
      <SymbolsSketch
        symbols={[{ icon: 'library-outline' }, { icon: 'calendar-outline' }]}
        separator="arrow-forward"
      />
      <ButtonSketch label={t('compliance:update.apply')} icon="checkmark" />
    </>,
    <>
      <AnswerSketch answer="pass" />
      <ButtonSketch label={t('compliance:editor.addPoint')} icon="add" />
    </>,
  ],
};
