import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import {
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';
import { shareAsync } from 'expo-sharing';
import type { FileService } from '../appServices';

export const phoneFiles: FileService = {
  async pickCsv() {
    // Android's file providers give a CSV any of several types, so none is filtered out.
    const asset = (await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true })).assets?.[0];
    return asset ? { uri: asset.uri, mimeType: 'text/csv', size: asset.size } : null;
  },

  async pickImage(usage) {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: ['images'],
      allowsEditing: usage === 'avatar',
      aspect: [1, 1],
      quality: 0.85,
      // Makes iOS convert HEIC, which the server does not decode, to JPEG.
      preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
    });
    const asset = assets?.[0];
    return asset
      ? { uri: asset.uri, mimeType: asset.mimeType ?? 'image/jpeg', size: asset.fileSize }
      : null;
  },

  async pickVideo() {
    const asset = (await launchImageLibraryAsync({ mediaTypes: ['videos'] })).assets?.[0];
    if (!asset) return null;
    // The picker reports milliseconds. Without a duration, only the server's check applies.
    const durationSeconds = (asset.duration ?? 0) / 1000;
    return {
      uri: asset.uri,
      mimeType: asset.mimeType ?? 'video/mp4',
      size: asset.fileSize,
      durationSeconds,
    };
  },

  async shareCsv(fileName, text) {
    const file = new File(Paths.cache, fileName);
    file.create({ overwrite: true });
    file.write(text);
    await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
  },

  // React Native's FormData takes a descriptor instead of a Blob, and reads the file natively.
  toUploadPart: ({ uri, mimeType }) =>
    Promise.resolve({ uri, type: mimeType, name: 'upload' } as unknown as Blob),
};
