import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Inspection, InspectionDetail } from '@/api/types';
import {
  Card,
  Divider,
  ListRow,
  Row,
  RowGroup,
  SectionLabel,
  Text,
  Thumbnail,
} from '@/components/ui';
import { useFileUri } from '@/hooks/data';
import { useFormats } from '@/i18n/useFormats';
import { getRemarks } from '@/lib/inspection/remarks';
import { listInspectorDetails, sortFailuresFirst } from '@/lib/report/reportFacts';

import { InspectionRow } from './InspectionRow';
import { PhotoStrip, ResultList } from './ResultList';
import { VERDICT_APPEARANCES } from './verdictAppearance';

/** What a signed inspection recorded: its members, points, closed defects, remarks and signature. */
export function SignedFindings({ detail: { inspection, children } }: { detail: InspectionDetail }) {
  const { t } = useTranslation(['report', 'catalog']);
  const { absentMembers, clearedDefects } = inspection.snapshot;
  const remarks = getRemarks(inspection);
  return (
    <>
      {children.length + absentMembers.length > 0 && (
        <SectionLabel label={t(inspection.targetType === 'kit' ? 'kitItems' : 'components')} />
      )}
      {absentMembers.map(({ id, name, serial }) => (
        <ListRow
          key={id}
          title={name}
          subtitle={serial}
          leading={<Thumbnail icon="help" />}
          status={{ ...VERDICT_APPEARANCES.unfit, label: t('absent') }}
        />
      ))}
      {sortFailuresFirst(children).map((child) => (
        <InspectionRow key={child.id} inspection={child} />
      ))}
      {inspection.results.length > 0 && (
        <>
          <SectionLabel label={t('checklist')} />
          <ResultList results={inspection.results} />
        </>
      )}
      {clearedDefects.length > 0 && (
        <>
          <SectionLabel label={t('closedDefects')} />
          <RowGroup>
            {clearedDefects.map(({ id, kind, note }) => (
              <Row
                key={id}
                icon="build-outline"
                title={t(`catalog:defectKind.${kind}`)}
                subtitle={note ?? undefined}
              />
            ))}
          </RowGroup>
        </>
      )}
      {(remarks !== '' || inspection.photos.length > 0) && (
        <>
          <SectionLabel label={t('remarks')} />
          <Card>
            {remarks !== '' && <Text>{remarks}</Text>}
            {inspection.photos.length > 0 && <PhotoStrip photos={inspection.photos} />}
          </Card>
        </>
      )}
      <SectionLabel label={t('signedBy')} />
      <SignerCard inspection={inspection} />
    </>
  );
}

function SignerCard({ inspection: { signatureRef, snapshot } }: { inspection: Inspection }) {
  const { t } = useTranslation('report');
  const formats = useFormats();
  const { uri } = useFileUri(signatureRef);
  return (
    <Card>
      {!!uri && (
        <>
          <View aria-hidden className="h-20">
            <Image source={{ uri }} contentFit="contain" style={StyleSheet.absoluteFill} />
          </View>
          <Divider />
        </>
      )}
      <View>
        <Text variant="bodyStrong">{snapshot.inspector.name}</Text>
        {listInspectorDetails({ t, formats }, snapshot).map((line) => (
          <Text key={line} variant="secondary">
            {line}
          </Text>
        ))}
      </View>
    </Card>
  );
}
