import { useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import useLatestCallback from 'use-latest-callback';

import { Field, Input, Notice, RowGroup, SectionLabel, SwitchRow } from '@/components/ui';
import { groupDefects } from '@/lib/defectGroups';
import { MAX_NOTE_LENGTH } from '@/lib/fieldRules';
import { useRootNavigation } from '@/navigation/useRootNavigation';
import type { Assessment } from '@/lib/inspection/assessment';
import {
  decideDefects,
  getDefectDecision,
  updatePoint,
  type Findings,
  type FindingsUpdate,
} from '@/lib/inspection/findings';
import { requiresClearanceNote } from '@/lib/verdict';

import { DefectCard } from './DefectCard';
import { PointCard, type PointUpdate } from './PointCard';

/** The points that a large phone shows without scrolling. */
const VISIBLE_POINT_COUNT = 5;

interface FindingsFormProps {
  assessment: Assessment;
  onChange: (update: FindingsUpdate) => void;
}

/**
 * The open defects, checklist and remarks of one item or fall system. Mount it again for another record, or a photo
 * that is still being stored would be added to that one.
 */
export function FindingsForm({ assessment, onChange }: FindingsFormProps) {
  const { t } = useTranslation('inspection');
  const navigation = useRootNavigation();
  const { target, findings, openDefects, serviceLifeEnd } = assessment;
  // The points below the screen's edge follow the first frame.
  const pointLimit = useDeferredValue(Infinity, VISIBLE_POINT_COUNT);
  const defectGroups = groupDefects(openDefects);
  const needsClearanceNote = openDefects.some(
    (defect) => requiresClearanceNote(defect) && findings.defectDecisions[defect.id] === 'resolved',
  );
  const changeFields = (fields: Partial<Findings>) =>
    onChange((current) => ({ ...current, ...fields }));
  const changePoint = useLatestCallback((pointKey: string, getChanges: PointUpdate) =>
    onChange((current) => updatePoint(current, pointKey, getChanges)),
  );

  const noteLabel = t(needsClearanceNote ? 'remarks.clearanceLabel' : 'remarks.label');
  const noteField = (
    <Field label={noteLabel} hint={t('remarks.hint')}>
      <Input
        multiline
        accessibilityLabel={noteLabel}
        maxLength={MAX_NOTE_LENGTH}
        value={findings.note}
        onChangeText={(note) => changeFields({ note })}
      />
    </Field>
  );

  return (
    <>
      {serviceLifeEnd && (
        <Notice
          tone="danger"
          icon="hourglass"
          title={t(`reason.${serviceLifeEnd}`)}
          message={t('serviceLifeEnd.message')}
          action={{
            label: t('serviceLifeEnd.retire'),
            onPress: () =>
              navigation.navigate('Retire', { targetType: 'item', targetId: target.record.id }),
          }}
        />
      )}
      {openDefects.length > 0 && (
        <SectionLabel color="danger" label={t('defect.section', { count: defectGroups.length })} />
      )}
      {defectGroups.map((group) => (
        <DefectCard
          key={group.defect.id}
          defect={group.defect}
          decision={getDefectDecision(findings, group)}
          onDecide={(decision) => onChange((current) => decideDefects(current, group, decision))}
        />
      ))}
      {needsClearanceNote && noteField}
      {openDefects.length > 0 && <SectionLabel label={t('checklist')} />}
      {findings.points.slice(0, pointLimit).map((point) => (
        <PointCard key={point.key} point={point} onChange={changePoint} />
      ))}
      <RowGroup>
        <SwitchRow
          title={t('markUnfit.title')}
          subtitle={t('markUnfit.subtitle')}
          isChecked={findings.isMarkedUnfit}
          onChange={(isMarkedUnfit) => changeFields({ isMarkedUnfit })}
        />
      </RowGroup>
      {!needsClearanceNote && noteField}
    </>
  );
}
