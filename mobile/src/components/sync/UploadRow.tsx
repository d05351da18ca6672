import { useTranslation } from 'react-i18next';

import { Icon, ListRow, Thumbnail } from '@/components/ui';
import { useSyncEngine } from '@/hooks/data';
import type { Upload } from '@/sync/files/uploadQueue';

import { STATE_APPEARANCES } from './changeAppearance';

/** Photos are always stored as JPEG, so a PNG is a signature. */
const FILE_KINDS = {
  'image/jpeg': { kind: 'photo', icon: 'image-outline' },
  'image/png': { kind: 'signature', icon: 'pencil-outline' },
  'application/pdf': { kind: 'pdf', icon: 'document-text-outline' },
} as const;
const MISSING_FILE = { kind: 'file', icon: 'document-outline' } as const;

interface UploadRowProps {
  upload: Upload;
  onPress: (title: string) => void;
}

/** A file that the server refused. */
export function UploadRow({ upload, onPress }: UploadRowProps) {
  const { t } = useTranslation(['sync', 'errors']);
  const file = useSyncEngine().files.findFile(upload.fileRef);
  const { kind, icon } = file ? FILE_KINDS[file.mimeType] : MISSING_FILE;
  const title = t(`upload.kind.${kind}`);
  return (
    <ListRow
      title={title}
      subtitle={t(`errors:${upload.failureCode}`, { defaultValue: t('errors:unknown') })}
      leading={<Thumbnail icon={icon} size={48} />}
      status={{ label: t('state.rejected'), ...STATE_APPEARANCES.rejected }}
      trailing={<Icon name="chevron-forward" size={18} />}
      onPress={() => onPress(title)}
    />
  );
}
