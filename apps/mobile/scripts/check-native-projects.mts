// Checks the generated projects for what would otherwise show only on a phone.
import { readFileSync } from 'node:fs';

const removed = (permission: string) =>
  new RegExp(`android\\.permission\\.${permission}"[^>]*tools:node="remove"`);

const EXPECTED: Record<string, Record<string, RegExp>> = {
  'ios/Sealpost/Info.plist': {
    'the scene manifest, without which iOS 27 stops the app at launch':
      /<key>UIApplicationSceneManifest<\/key>[^]*<key>UISceneDelegateClassName<\/key>\s*<string>EXExpoAppSceneDelegate</,
    'the reason for Save Image in the share sheet':
      /<key>NSPhotoLibraryAddUsageDescription<\/key>\s*<string>\w/,
    'the reason for the camera': /<key>NSCameraUsageDescription<\/key>\s*<string>Sealpost/,
    'the reason for the microphone': /<key>NSMicrophoneUsageDescription<\/key>\s*<string>Sealpost/,
    'leave to use http on the local network': /<key>NSAllowsLocalNetworking<\/key>\s*<true\/>/,
  },
  'ios/Sealpost/AppDelegate.swift': {
    'the factory that the scene delegate starts the app with':
      /class AppDelegate:.*ExpoReactNativeFactoryProvider/,
  },
  'android/gradle.properties': {
    'room in AsyncStorage for a full vault': /^AsyncStorage_db_size_in_MB=\d{4}$/m,
  },
  'android/app/src/main/AndroidManifest.xml': {
    'the permission to record': /android\.permission\.RECORD_AUDIO"\s*\/>/,
    'the ban on backups': /android:allowBackup="false"/,
    'the removal of the permission to read storage': removed('READ_EXTERNAL_STORAGE'),
    'the removal of the permission to change contacts': removed('WRITE_CONTACTS'),
    'the removal of the permission to write storage': removed('WRITE_EXTERNAL_STORAGE'),
  },
};

for (const [path, expected] of Object.entries(EXPECTED)) {
  const text = readFileSync(new URL(`../${path}`, import.meta.url), 'utf8');
  for (const [what, pattern] of Object.entries(expected)) {
    if (pattern.test(text)) continue;
    console.error(`${path} lacks ${what}.`);
    process.exitCode = 1;
  }
}
