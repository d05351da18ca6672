import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { VersionedRecord } from '@/api/types';
import { PhotoView } from '@/components/equipment/PhotoView';
import { Card, Notice, SectionLabel, Text } from '@/components/ui';
import { useChangeTextContext } from '@/hooks/sync/useChangeTextContext';
import { compareCopies, type FieldText } from '@/sync/changes/changeFields';
import type { OutboxEntry } from '@/sync/outbox/types';

import { ChangeFieldList } from './ChangeFieldList';

function CopyCell({ side, text, photoRef }: FieldText & { side: 'mine' | 'theirs' }) {
  const { t } = useTranslation('sync');
  const label = t(`conflict.${side}`);
  return (
    <View accessible={!photoRef} className="flex-1 gap-1 rounded-control bg-surfaceMuted p-3">
      <Text variant="label">{label}</Text>
      {photoRef ? (
        <PhotoView fileRef={photoRef} accessibilityLabel={label} />
      ) : (
        <Text variant="secondaryStrong">{text}</Text>
      )}
    </View>
  );
}

interface ConflictComparisonProps {
  entry: OutboxEntry;
  serverRecord: VersionedRecord;
}

/** The two copies side by side, in the order of the buttons that choose between them. */
export function ConflictComparison({ entry, serverRecord }: ConflictComparisonProps) {
  const { t } = useTranslation('sync');
  const fields = compareCopies(useChangeTextContext(entry.companyId), entry.mutation, serverRecord);
  const isDelete = entry.mutation.type.endsWith('.delete');
  const differences = isDelete
    ? [
        {
          name: 'record',
          label: t('conflict.record'),
          mine: { text: t('conflict.deleted') },
          theirs: { text: t('conflict.edited') },
        },
      ]
    : fields.filter((field) => field.isDifferent);
  const otherFields = fields
    .filter((field) => !field.isDifferent)
    .map(({ name, label, theirs }) => ({ name, label, ...theirs }));
  const editMessage = differences.length > 0 ? t('conflict.message') : t('conflict.sameValues');
  return (
    <>
      <Notice
        tone="warning"
        icon="git-compare"
        title={t('conflict.title')}
        message={isDelete ? t('conflict.deleteMessage') : editMessage}
      />
      {differences.map(({ name, label, mine, theirs }) => (
        <Card key={name}>
          <Text variant="bodyStrong">{label}</Text>
          <View className="flex-row gap-2.5">
            <CopyCell side="theirs" {...theirs} />
            <CopyCell side="mine" {...mine} />
          </View>
        </Card>
      ))}
      {otherFields.length > 0 && (
        <>
          <SectionLabel label={t(isDelete ? 'conflict.theirCopy' : 'conflict.otherFields')} />
          <ChangeFieldList fields={otherFields} />
        </>
      )}
    </>
  );
}
