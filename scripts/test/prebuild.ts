// Generates the iOS and Android projects in a copy of the app, and reads them. Nothing is compiled.
import { attachmentFormats, limits } from '@visual-ai-answer/contract';
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, globSync, mkdtempSync, readFileSync, rmSync, symlinkSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { basename, join, resolve } from 'node:path';
import { test, type TestContext } from 'node:test';

const leftOut = /^(node_modules|dist|ios|android|src|public|\..*|google-services\.json|GoogleService-Info\.plist)$/;
const firebaseFiles = {
  'google-services.json': '{"project_info":{"project_id":"made-up"}}',
  'GoogleService-Info.plist': '<plist version="1.0"><dict><key>PROJECT_ID</key><string>made-up</string></dict></plist>',
};

function prebuild(context: TestContext, settings: Record<string, string>, files: Record<string, string> = {}) {
  const app = mkdtempSync(join(tmpdir(), 'answer-prebuild-'));
  context.after(() => rmSync(app, { recursive: true, force: true }));
  cpSync('apps/mobile', app, { recursive: true, filter: (path) => !leftOut.test(basename(path)) });
  symlinkSync(resolve('node_modules'), join(app, 'node_modules'));
  for (const [name, content] of Object.entries(files)) writeFileSync(join(app, name), content);

  const env = { PATH: process.env.PATH, HOME: app, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...settings };
  const expo = (program: string, ...args: string[]) =>
    execFileSync(process.execPath, [`node_modules/expo/bin/${program}`, ...args], {
      cwd: app,
      env,
      encoding: 'utf8',
      stdio: 'pipe',
    });
  expo('cli', 'prebuild', '--no-install');

  function read(pattern: string): string {
    const [file] = globSync(pattern, { cwd: app });
    assert.ok(file, `${pattern} was not generated`);
    return readFileSync(join(app, file), 'utf8').replace(/>\s+</g, '><');
  }
  const linked = (platform: string) =>
    Object.keys(JSON.parse(expo('autolinking', 'react-native-config', '--json', '--platform', platform)).dependencies);
  return {
    read,
    plist: read('ios/Visual*/Info.plist'),
    delegate: read('ios/*/AppDelegate.swift'),
    manifest: read('android/app/src/main/AndroidManifest.xml'),
    gradle: read('android/app/build.gradle'),
    firebaseModules: () => [...linked('ios'), ...linked('android')].filter((name) => name.includes('firebase')),
  };
}

await test('a development build needs no key', (context) => {
  const { read, plist, delegate, manifest, gradle, firebaseModules } = prebuild(context, {});

  assert.deepEqual(firebaseModules(), []);
  assert.doesNotMatch(delegate + gradle + manifest, /firebase|google-services|geo\.API_KEY/i);

  assert.match(read('ios/*.xcodeproj/project.pbxproj'), /PRODUCT_BUNDLE_IDENTIFIER = "?app\.visualaianswer/);
  assert.match(gradle, /applicationId 'app\.visualaianswer'/);
  assert.match(plist, /CFBundleURLSchemes<\/key><array><string>visualaianswer</);
  assert.match(manifest, /<data android:scheme="visualaianswer"/);

  assert.match(plist, /NSLocationWhenInUseUsageDescription<\/key><string>Your approximate location/);
  assert.doesNotMatch(plist, /NSLocationAlways|NSMotion|NSFaceID/);
  assert.match(manifest, /ACCESS_COARSE_LOCATION"\/>/);
  assert.match(manifest, /ACCESS_FINE_LOCATION" tools:node="remove"/);
  assert.match(manifest, /android:allowBackup="false"/);
  assert.match(manifest, /android:supportsRtl="false"/);

  for (const use of ['Microphone', 'SpeechRecognition', 'Camera', 'PhotoLibrary']) {
    assert.match(plist, new RegExp(`NS${use}UsageDescription</key><string>(?!Allow)`));
  }
  assert.match(manifest, /RECORD_AUDIO"\/>/);
  assert.doesNotMatch(manifest, /(CAMERA|RECORD_AUDIO)" tools:node="remove"|READ_MEDIA/);
  assert.match(manifest, /<queries>.*android\.speech\.RecognitionService/);

  for (const action of ['SEND', 'SEND_MULTIPLE']) {
    const filter = new RegExp(`action\\.${action}"/>(.*?)</intent-filter>`).exec(manifest)?.[1] ?? '';
    for (const type of Object.values(attachmentFormats).flatMap(({ types }) => types)) {
      assert.ok(
        filter.includes(`"${type}"`) || filter.includes(`"${type.replace(/\/.*/, '/*')}"`),
        `${action} ${type}`,
      );
    }
  }
  const extension = read('ios/expo-sharing-extension/Info.plist');
  for (const kind of ['Image', 'File']) {
    assert.match(extension, new RegExp(`Supports${kind}WithMaxCount</key><integer>${limits.attachments}<`));
  }
  assert.match(extension, /MainTargetUrlScheme<\/key><string>visualaianswer</);
  for (const target of ['Visual*', 'expo-sharing-extension']) {
    assert.match(read(`ios/${target}/*.entitlements`), /<string>group\.app\.visualaianswer</);
  }

  assert.match(plist, /NSAllowsLocalNetworking<\/key><true/);
  assert.match(read('android/app/src/debug/AndroidManifest.xml'), /usesCleartextTraffic="true"/);

  assert.match(read('ios/*/Images.xcassets/AppIcon.appiconset/Contents.json'), /1024x1024@1x\.png/);
  assert.match(read('ios/*/SplashScreen.storyboard'), /SplashScreenLogo/);
  assert.match(read('android/app/src/main/res/mipmap-anydpi-v26/ic_launcher.xml'), /<monochrome/);
  assert.match(read('android/app/src/main/res/values-night/colors.xml'), /splashscreen_background">#131412/);
});

await test('a release takes Firebase and the Maps key, and refuses plain HTTP', (context) => {
  const settings = {
    APP_VARIANT: 'release',
    APP_ID: 'com.example.answers',
    EXPO_PUBLIC_SERVER_URL: 'https://answers.example.com',
    GOOGLE_MAPS_ANDROID_KEY: 'made-up-key',
  };
  const { read, plist, delegate, manifest, gradle, firebaseModules } = prebuild(context, settings, firebaseFiles);

  assert.equal(firebaseModules().length, 4);
  assert.match(delegate, /import FirebaseCore[^]*didFinishLaunchingWithOptions[^]*FirebaseApp\.configure\(\)/);
  assert.equal(delegate.split('FirebaseApp.configure()').length, 2);
  assert.match(read('ios/*/GoogleService-Info.plist'), /made-up/);
  assert.match(read('ios/Podfile.properties.json'), /"ios\.useFrameworks": "dynamic"/);
  assert.match(read('ios/Podfile.properties.json'), /"ios\.forceStaticLinking": .*op-sqlite/);
  assert.match(read('android/app/google-services.json'), /made-up/);
  assert.match(gradle, /com\.google\.gms\.google-services/);
  assert.match(gradle, /com\.google\.firebase\.crashlytics/);

  assert.match(gradle, /applicationId 'com\.example\.answers'/);
  assert.match(manifest, /geo\.API_KEY" android:value="made-up-key"/);
  assert.match(plist, /NSAllowsArbitraryLoads<\/key><false\/><key>NSAllowsLocalNetworking<\/key><false/);
  assert.doesNotMatch(manifest, /usesCleartextTraffic="true"/);
});

await test('a release without a secure server is refused', (context) => {
  const settings = { APP_VARIANT: 'release', EXPO_PUBLIC_SERVER_URL: 'http://answers.example.com' };
  assert.throws(() => prebuild(context, settings), /set EXPO_PUBLIC_SERVER_URL/);
});
