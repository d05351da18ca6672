import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Outcome } from '@/api/types';
import { PhotoView } from '@/components/equipment/PhotoView';
import { Card, IconButton, Input, Text } from '@/components/ui';
import { useAddPhoto } from '@/hooks/equipment/useAddPhoto';
import { MAX_NOTE_LENGTH } from '@/lib/fieldRules';
import { MAX_POINT_PHOTO_COUNT, type PointFinding } from '@/lib/inspection/findings';

import { AnswerButton, type AnswerAppearance } from './AnswerButton';

const ANSWERS: ({ outcome: Outcome } & AnswerAppearance)[] = [
  { outcome: 'pass', icon: 'checkmark', tone: 'success' },
  { outcome: 'fail', icon: 'close', tone: 'danger' },
  { outcome: 'na', icon: 'remove', tone: 'neutral' },
];

export type PointUpdate = (point: PointFinding) => Partial<PointFinding>;

interface PointCardProps {
  point: PointFinding;
  onChange: (pointKey: string, getChanges: PointUpdate) => void;
}

/** Memoized, so that an answer renders only its own point again. */
export const PointCard = memo(function PointCard({ point, onChange }: PointCardProps) {
  const { t } = useTranslation('inspection');
  const [isNoteRequested, setIsNoteRequested] = useState(point.note !== '');
  const { key, text, outcome, note, photos } = point;
  const showsEvidence = isNoteRequested || outcome === 'fail' || note !== '' || photos.length > 0;
  return (
    <Card outline={outcome === 'fail' ? 'danger' : 'hairline'}>
      <View className="flex-row items-start gap-1">
        <Text variant="bodyStrong" className="flex-1">
          {text}
        </Text>
        {!showsEvidence && (
          <View className="-my-3 -mr-3">
            <IconButton
              variant="plain"
              icon="create-outline"
              accessibilityLabel={t('point.addNote', { text })}
              onPress={() => setIsNoteRequested(true)}
            />
          </View>
        )}
      </View>
      <View role="radiogroup" className="flex-row gap-2">
        {ANSWERS.map((answer) => (
          <AnswerButton
            key={answer.outcome}
            {...answer}
            label={t(`answer.${answer.outcome}`)}
            question={text}
            isSelected={outcome === answer.outcome}
            onSelect={() => onChange(key, () => ({ outcome: answer.outcome }))}
          />
        ))}
      </View>
      {showsEvidence && <PointEvidence point={point} onChange={onChange} />}
    </Card>
  );
});

function PointEvidence({ point: { key, text, outcome, note, photos }, onChange }: PointCardProps) {
  const { t } = useTranslation('inspection');
  const addPhoto = useAddPhoto();

  async function attachPhoto(): Promise<void> {
    const fileRef = await addPhoto();
    if (fileRef) onChange(key, (current) => ({ photos: [...current.photos, fileRef] }));
  }

  function removePhoto(fileRef: string): void {
    onChange(key, (current) => ({ photos: current.photos.filter((photo) => photo !== fileRef) }));
  }

  return (
    <>
      <View className="flex-row gap-2">
        <Input
          className="flex-1"
          accessibilityLabel={t('point.note', { text })}
          placeholder={t(outcome === 'fail' ? 'point.failPlaceholder' : 'point.notePlaceholder')}
          maxLength={MAX_NOTE_LENGTH}
          returnKeyType="done"
          value={note}
          onChangeText={(value) => onChange(key, () => ({ note: value }))}
        />
        <IconButton
          icon="camera-outline"
          accessibilityLabel={t('point.addPhoto', { text })}
          disabled={photos.length >= MAX_POINT_PHOTO_COUNT}
          onPress={attachPhoto}
        />
      </View>
      {photos.length > 0 && (
        <View className="flex-row flex-wrap gap-2">
          {photos.map((fileRef, index) => (
            <View key={fileRef} className="flex-row items-center rounded-control bg-surfaceMuted">
              <PhotoView
                fileRef={fileRef}
                accessibilityLabel={t('photo.view', { number: index + 1 })}
              />
              <IconButton
                variant="plain"
                icon="trash-outline"
                accessibilityLabel={t('photo.remove', { number: index + 1 })}
                onPress={() => removePhoto(fileRef)}
              />
            </View>
          ))}
        </View>
      )}
    </>
  );
}
