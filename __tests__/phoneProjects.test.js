// No phone build runs in these checks, so they read what a build would read.
const {execFileSync} = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');
const {XMLParser} = require('fast-xml-parser');
const plist = require('plist');
const {PNG} = require('pngjs');
const {LANGUAGES} = require('../src/types/settings');
const app = require('../app.json');
const {devDependencies, version} = require('../package.json');

const ROOT = path.join(__dirname, '..');
const ANDROID = 'android/app/src/main';
const IOS = 'ios/StickyNoteDiary';
const NAMES = [
  ['en', 'values', 'Sticky Note Diary'],
  ['ko', 'values-ko', '쪽지 일기'],
  ['ja', 'values-ja', 'ふせん日記'],
  ['zh-Hant', 'values-b+zh+Hant', '便利貼日記'],
];

test('the app has a name in each of its languages', () => {
  expect(NAMES.map(([language]) => language).sort()).toEqual(
    [...LANGUAGES].sort(),
  );
});

const at = file => path.resolve(ROOT, file);
const read = file => fs.readFileSync(at(file), 'utf8');
const list = (folder, ending) =>
  fs.readdirSync(at(folder)).filter(name => name.endsWith(ending));
const xml = file =>
  new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    removeNSPrefix: true,
  }).parse(read(file));

const fonts = list('src/assets/fonts', '.ttf');
const linked = JSON.parse(
  execFileSync(
    process.execPath,
    [at('node_modules/react-native/cli.js'), 'config'],
    {cwd: ROOT},
  ),
).dependencies;

describe('native libraries', () => {
  const native = Object.keys(devDependencies).filter(
    name =>
      name !== 'react-native' &&
      list(`node_modules/${name}`, '.podspec').length > 0,
  );

  test('are the ones that autolinking finds', () => {
    expect(native).toContain('react-native-sensors');
    expect(Object.keys(linked).sort()).toEqual([...native].sort());
  });

  test.each(native)('%s links on both platforms', name => {
    const {android, ios} = linked[name].platforms;
    expect(fs.existsSync(ios.podspecPath)).toBe(true);
    expect(fs.existsSync(android.sourceDir)).toBe(true);
  });

  test('none calls jcenter(), which Gradle 9 lacks', () => {
    const scripts = native.flatMap(name =>
      list(`node_modules/${name}/android`, '.gradle').map(
        file => `node_modules/${name}/android/${file}`,
      ),
    );
    expect(scripts.filter(file => read(file).includes('jcenter()'))).toEqual(
      [],
    );
  });

  test('fs takes no pointer to a number, which iOS would refuse', () => {
    expect(read('node_modules/react-native-fs/RNFSManager.m')).not.toContain(
      '(NSInteger *)',
    );
  });
});

describe('Android', () => {
  const {application} = xml(`${ANDROID}/AndroidManifest.xml`).manifest;
  const gradle = read('android/app/build.gradle');

  test('a release may use biometrics and vibrate, and nothing else', () => {
    const lowestPriorityFirst = [
      ...Object.values(linked).map(
        ({platforms}) => `${platforms.android.sourceDir}/src/main`,
      ),
      ANDROID,
      'android/app/src/release',
    ]
      .map(folder => `${folder}/AndroidManifest.xml`)
      .filter(file => fs.existsSync(at(file)));
    const granted = new Set();
    for (const file of lowestPriorityFirst) {
      for (const {name, node} of [
        xml(file).manifest['uses-permission'] ?? [],
      ].flat()) {
        if (node === 'remove') {
          granted.delete(name);
        } else {
          granted.add(name);
        }
      }
    }
    expect([...granted].sort()).toEqual([
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
      'android.permission.VIBRATE',
    ]);
  });

  test('the diary is in the device’s backup, and upright', () => {
    expect(application.allowBackup).toBe('true');
    expect(application.activity.screenOrientation).toBe('portrait');
  });

  test('only the debug build has the debug key', () => {
    expect(
      gradle.match(/\w+(?= \{\s*signingConfig signingConfigs\.debug)/g),
    ).toEqual(['debug']);
    expect(gradle.match(/signingConfigs\.debug/g)).toHaveLength(1);
  });

  test('starts this app, at this version, with its fonts', () => {
    expect(read(`${ANDROID}/java/app/jardiary/MainActivity.kt`)).toContain(
      `"${app.name}"`,
    );
    expect(gradle).toContain(`versionName "${version}"`);
    const [, assets] = gradle.match(/assets\.srcDir "(.+)"/);
    expect(list(`android/app/${assets}/fonts`, '.ttf')).toEqual(fonts);
  });

  test('breaks lines as React Native measures them', () => {
    const {item} = xml(`${ANDROID}/res/values/styles.xml`).resources.style;
    expect(item).toContainEqual(
      expect.objectContaining({
        name: 'android:useBoundsForWidth',
        '#text': false,
      }),
    );
  });

  test('packs its fonts uncompressed', () => {
    expect(gradle).toMatch(/androidResources \{[^}]*noCompress "ttf"/);
  });

  test.each(NAMES)('has its name in %s', (_, folder, name) => {
    expect(
      xml(`${ANDROID}/res/${folder}/strings.xml`).resources.string['#text'],
    ).toBe(name);
  });
});

describe('iOS', () => {
  const info = plist.parse(read(`${IOS}/Info.plist`));
  const project = read(`${IOS}.xcodeproj/project.pbxproj`);
  const usageKeys = Object.keys(info).filter(key =>
    key.endsWith('UsageDescription'),
  );

  test('explains Face ID, motion and the Photos that libraries link', () => {
    expect(usageKeys).toEqual([
      'NSFaceIDUsageDescription',
      'NSMotionUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  test.each(NAMES)(
    'has its name and usage texts in %s',
    (language, _, name) => {
      const file = `${language}.lproj/InfoPlist.strings`;
      const texts = Object.fromEntries(
        [...read(`${IOS}/${file}`).matchAll(/^"(\w+)" = "(.+)";$/gm)].map(
          ([, key, text]) => [key, text],
        ),
      );
      expect(texts.CFBundleDisplayName).toBe(name);
      expect(Object.keys(texts)).toEqual(['CFBundleDisplayName', ...usageKeys]);
      expect(info.CFBundleLocalizations).toContain(language);
      expect(project).toContain(file);
    },
  );

  test('starts this app, at this version, upright in a scene', () => {
    const [scene] =
      info.UIApplicationSceneManifest.UISceneConfigurations
        .UIWindowSceneSessionRoleApplication;
    const delegate = scene.UISceneDelegateClassName.split('.').pop();
    expect(read(`${IOS}/${delegate}.swift`)).toContain(`"${app.name}"`);
    expect(project).toContain(`MARKETING_VERSION = ${version};`);
    expect(info.UISupportedInterfaceOrientations).toEqual([
      'UIInterfaceOrientationPortrait',
    ]);
  });

  test('builds every Swift file and loads every font', () => {
    for (const file of list(IOS, '.swift')) {
      expect(project).toContain(`/* ${file} in Sources */,`);
    }
    for (const font of fonts) {
      expect(project).toContain(`/* ${font} in Resources */,`);
    }
    expect(info.UIAppFonts).toEqual([
      ...fonts,
      ...list(
        'node_modules/@react-native-vector-icons/material-icons/fonts',
        '.ttf',
      ),
    ]);
  });

  test('declares that it collects nothing', () => {
    expect(plist.parse(read(`${IOS}/PrivacyInfo.xcprivacy`))).toMatchObject({
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyTracking: false,
    });
  });

  test('each icon has its stated size and no alpha channel', () => {
    const folder = `${IOS}/Images.xcassets/AppIcon.appiconset`;
    const {images} = JSON.parse(read(`${folder}/Contents.json`));
    for (const {filename, size, scale} of images) {
      const {width, alpha} = PNG.sync.read(
        fs.readFileSync(at(`${folder}/${filename}`)),
      );
      expect({filename, width, alpha}).toEqual({
        filename,
        width: parseFloat(size) * parseFloat(scale),
        alpha: false,
      });
    }
  });
});
