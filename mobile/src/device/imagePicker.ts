import {
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';

import type { ImagePicker } from './types';

export const imagePicker: ImagePicker = {
  async pickImage() {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: ['images'],
      // The native default returns HEIC, whatever the types say.
      preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
    });
    const asset = assets?.[0];
    return asset ? { uri: asset.uri } : null;
  },
};
