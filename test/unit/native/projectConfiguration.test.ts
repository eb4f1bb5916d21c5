import { name as moduleName } from '../../../app.json';
import { version } from '../../../package.json';
import { colors, fonts } from '../../../src/theme';
import {
  readBytes,
  readInfoPlistStrings,
  readPlist,
  readText,
  readXmlElements,
} from './projectFiles';

const ANDROID_MAIN = 'android/app/src/main';
const ICON_SET = 'ios/Bapsem/Images.xcassets/AppIcon.appiconset';
const PNG_COLOR_TYPE_RGB = 2;

const xcodeProject = readText('ios/Bapsem.xcodeproj/project.pbxproj');
const info = readPlist('ios/Bapsem/Info.plist');

function listBuildSettingValues(name) {
  const matches = xcodeProject.matchAll(
    new RegExp(`${name} = "?(.+?)"?;`, 'g'),
  );
  return [...new Set(Array.from(matches, match => match[1]))];
}

it('uses the version in package.json on both platforms', () => {
  expect(readText('android/app/build.gradle')).toContain(
    `versionName "${version}"`,
  );
  expect(listBuildSettingValues('MARKETING_VERSION')).toEqual([version]);
});

it('starts the module that app.json names on both platforms', () => {
  expect(readText(`${ANDROID_MAIN}/java/app/bapsem/MainActivity.kt`)).toContain(
    `getMainComponentName(): String = "${moduleName}"`,
  );
  expect(readText('ios/Bapsem/SceneDelegate.swift')).toContain(
    `withModuleName: "${moduleName}"`,
  );
  expect(xcodeProject).toContain('SceneDelegate.swift in Sources */,');
});

it('targets iOS 15.5 in the Xcode project and the Podfile', () => {
  expect(listBuildSettingValues('IPHONEOS_DEPLOYMENT_TARGET')).toEqual([
    '15.5',
  ]);
  expect(readText('ios/Podfile')).toContain("minimum_ios_version = '15.5'");
});

it.each([
  ['en', 'Bapsem', 'values'],
  ['ko', '밥셈', 'values-ko'],
])('has the %s display name %s', (language, expected, directory) => {
  expect(
    readXmlElements(`${ANDROID_MAIN}/res/${directory}/strings.xml`, 'string'),
  ).toContainEqual({ name: 'app_name', text: expected });
  expect(readInfoPlistStrings(language).CFBundleDisplayName).toBe(expected);
  expect(xcodeProject).toContain(`Bapsem/${language}.lproj/InfoPlist.strings`);
});

it('uses the theme colours in the Android resources', () => {
  expect(
    readXmlElements(`${ANDROID_MAIN}/res/values/colors.xml`, 'color'),
  ).toEqual([
    { name: 'primary', text: colors.primary },
    { name: 'primary_dark', text: colors.primaryDark },
    { name: 'background', text: colors.background },
  ]);
});

it.each(Object.values(fonts))('registers %s on both platforms', fontName => {
  const path = `assets/fonts/${fontName}.otf`;
  expect(readBytes(`${ANDROID_MAIN}/${path}`).equals(readBytes(path))).toBe(
    true,
  );
  expect(info.UIAppFonts).toContain(`${fontName}.otf`);
  expect(xcodeProject).toContain(`${fontName}.otf in Resources */,`);
});

it('registers the Ionicons font that its pod copies', () => {
  expect(info.UIAppFonts).toContain('Ionicons.ttf');
});

it.each(JSON.parse(readText(`${ICON_SET}/Contents.json`)).images)(
  'has $filename at its declared size without an alpha channel',
  ({ filename, size, scale }) => {
    const png = readBytes(`${ICON_SET}/${filename}`);
    const expectedSize = parseFloat(size) * parseFloat(scale);
    expect({
      width: png.readUInt32BE(16),
      height: png.readUInt32BE(20),
      colorType: png[25],
    }).toEqual({
      width: expectedSize,
      height: expectedSize,
      colorType: PNG_COLOR_TYPE_RGB,
    });
  },
);
