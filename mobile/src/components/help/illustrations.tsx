import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { HelpTopic } from '@/help/topics';

import {
  AnswerSketch,
  ButtonSketch,
  ChartSketch,
  CodesSketch,
  RecordSketch,
  ScanSketch,
  SignatureSketch,
  SymbolsSketch,
} from './sketches';

/** A sketched button takes its label from the real button's translation, so the two stay equal. */
const NAMESPACES = [
  'assignment',
  'auth',
  'batch',
  'bulk',
  'compliance',
  'deadlines',
  'export',
  'handover',
  'inspection',
  'items',
  'kits',
  'members',
  'organization',
  'safety',
  'scan',
  'sync',
  'systems',
  'transfer',
  'workers',
  'workwear',
] as const;

type Translate = TFunction<typeof NAMESPACES>;

const ILLUSTRATIONS: Record<HelpTopic, (t: Translate) => ReactNode[]> = {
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
};

/** Returns one illustration for each step of `help:topics.<topic>.steps`, in the same order. */
export function useIllustrations(topic: HelpTopic): ReactNode[] {
  const { t } = useTranslation(NAMESPACES);
  return ILLUSTRATIONS[topic](t);
}
