import { Thumbnail } from '@/components/ui';
import { useFileUri } from '@/hooks/data';
import { getTargetPictogram } from '@/lib/equipment/targetDisplay';
import type { Target } from '@/lib/targets';

interface TargetThumbnailProps {
  target: Target;
  size?: number;
}

function PhotoThumbnail({ target, size }: TargetThumbnailProps) {
  const { uri } = useFileUri(target.record.photoRef);
  return <Thumbnail pictogram={getTargetPictogram(target)} photoUri={uri} size={size} />;
}

/** The record's photo, or else its pictogram. A row without a photo starts no file query. */
export function TargetThumbnail({ target, size }: TargetThumbnailProps) {
  if (target.record.photoRef) return <PhotoThumbnail target={target} size={size} />;
  return <Thumbnail pictogram={getTargetPictogram(target)} size={size} />;
}
