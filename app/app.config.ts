import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, withGradleProperties } from 'expo/config-plugins';

const APPLICATION_ID = 'app.solapa.mobile';

const recordingPermissions = {
  cameraPermission: 'Solapa usa la cámara para que grabes tu opinión sobre un libro.',
  microphonePermission:
    'Solapa usa el micrófono para que se escuche tu voz en los videos que grabás.',
};

const config: ExpoConfig = {
  name: 'Solapa',
  slug: 'solapa',
  version: '1.0.0',
  scheme: 'solapa',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleDevelopmentRegion: 'es', CFBundleLocalizations: ['es'] },
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: '#3D2817',
    },
    // Added by libraries or by the template. The system pickers need none of them.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
    ],
  },
  plugins: [
    ['expo-camera', { ...recordingPermissions, barcodeScannerEnabled: false }],
    [
      'expo-image-picker',
      {
        ...recordingPermissions,
        photosPermission: 'Solapa abre tu galería para que elijas un video o tu foto de perfil.',
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 128,
        backgroundColor: '#FAF8F5',
        dark: { backgroundColor: '#1C1917' },
      },
    ],
  ],
};

/** Android caps AsyncStorage at 6 MB, which fits 5,000 books but not the largest import. */
function withLargerAsyncStorage(baseConfig: ExpoConfig): ExpoConfig {
  return withGradleProperties(baseConfig, gradle => {
    gradle.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradle.modResults,
      'AsyncStorage_db_size_in_MB',
      '64',
    );
    return gradle;
  });
}

export default withLargerAsyncStorage(config);
