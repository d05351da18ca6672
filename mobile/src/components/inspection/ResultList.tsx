import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { InspectionResult, Outcome } from '@/api/types';
import { PhotoView } from '@/components/equipment/PhotoView';
import { Row, RowGroup, Text } from '@/components/ui';

import { VERDICT_APPEARANCES, type VerdictState } from './verdictAppearance';

const OUTCOME_STATES: Record<Outcome, VerdictState> = { pass: 'fit', fail: 'unfit', na: 'void' };

/** The points of a signed inspection, failures first. */
export function ResultList({ results }: { results: readonly InspectionResult[] }) {
  const { t } = useTranslation('catalog');
  const sortedResults = [
    ...results.filter(({ outcome }) => outcome === 'fail'),
    ...results.filter(({ outcome }) => outcome !== 'fail'),
  ];
  return (
    <RowGroup>
      {sortedResults.map(({ key, text, outcome, note, photos = [] }) => {
        const { icon, tone } = VERDICT_APPEARANCES[OUTCOME_STATES[outcome]];
        return (
          <View key={key}>
            <Row icon={icon} iconColor={tone} title={text} value={t(`outcome.${outcome}`)} />
            {!!note && (
              <Text variant="secondary" className="-mt-3 pb-3 pl-9">
                {note}
              </Text>
            )}
            {photos.length > 0 && (
              <View className="pb-4 pl-9">
                <PhotoStrip photos={photos} />
              </View>
            )}
          </View>
        );
      })}
    </RowGroup>
  );
}

export function PhotoStrip({ photos }: { photos: readonly string[] }) {
  const { t } = useTranslation('inspection');
  return (
    <View className="flex-row flex-wrap gap-2">
      {photos.map((fileRef, index) => (
        <PhotoView
          key={fileRef}
          fileRef={fileRef}
          accessibilityLabel={t('photo.view', { number: index + 1 })}
        />
      ))}
    </View>
  );
}
