import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { getExistingFile } from './fileStore';
import { copyWithDisplayName } from './scratchFiles';
import type { Sharing } from './types';

export const sharing: Sharing = {
  async shareFile({ path, mimeType, displayName }) {
    const copy = await copyWithDisplayName(getExistingFile(path), displayName);
    await shareAsync(copy.uri, { mimeType, dialogTitle: displayName });
  },
  async shareText(text) {
    await Share.share({ message: text });
  },
};
