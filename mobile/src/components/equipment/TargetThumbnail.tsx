import { Thumbnail } from '@/components/ui';
import { useFileUri } from '@/hooks/data';
import { getTargetPictogram } from '@/lib/equipment/targetDisplay';
import type { Target } from '@/lib/targets';

/** The record's photo, or its pictogram until the photo has loaded. */
export function TargetThumbnail({ target, size }: { target: Target; size?: number }) {
  const { uri } = useFileUri(target.record.photoRef);
  return <Thumbnail pictogram={getTargetPictogram(target)} photoUri={uri} size={size} />;
}
