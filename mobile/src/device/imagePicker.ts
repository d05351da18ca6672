import {
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';
import { Platform } from 'react-native';

import { sleep } from './timers';
import type { ImagePicker } from './types';

/** iOS reports the result as the picker starts to slide away, and drops a dialog opened meanwhile. */
const IOS_DISMISSAL_ANIMATION_MS = 500;

async function waitForDismissal(): Promise<void> {
  if (Platform.OS === 'ios') await sleep(IOS_DISMISSAL_ANIMATION_MS);
}

export const imagePicker: ImagePicker = {
  async pickImage() {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: ['images'],
      // The native default returns HEIC, whatever the types say.
      preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
    }).finally(waitForDismissal);
    const asset = assets?.[0];
    return asset ? { uri: asset.uri } : null;
  },
};
