import { PhotoView } from '@/components/equipment/PhotoView';
import { Row, RowGroup } from '@/components/ui';
import type { ChangeField } from '@/sync/changes/changeFields';

/** A longer value would be squeezed beside its label, so it goes underneath. */
const MAX_INLINE_VALUE_LENGTH = 28;

export function ChangeFieldList({ fields }: { fields: readonly ChangeField[] }) {
  return (
    <RowGroup>
      {fields.map(({ name, label, text, photoRef }) => {
        if (photoRef) {
          const photo = <PhotoView fileRef={photoRef} accessibilityLabel={label} />;
          return <Row key={name} title={label} trailing={photo} />;
        }
        return text.length > MAX_INLINE_VALUE_LENGTH ? (
          <Row key={name} title={label} subtitle={text} />
        ) : (
          <Row key={name} title={label} value={text} />
        );
      })}
    </RowGroup>
  );
}
