import {XcodeProject} from '@bacons/xcode';
import {existsSync, readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import plist from 'plist';
import {PNG} from 'pngjs';
import {FONT_FILE_NAMES} from '../../src/platform/adapters';
import {readText, resolvePath} from './projectFiles';

const APP_DIRECTORY = 'ios/Checkwright';
const ASSETS_DIRECTORY = `${APP_DIRECTORY}/Images.xcassets`;

const info = plist.parse(readText(APP_DIRECTORY, 'Info.plist'));
const [target] = XcodeProject.open(
  resolvePath('ios/Checkwright.xcodeproj/project.pbxproj'),
).rootObject.props.targets;

/** Returns the sorted names of the phase's files that exist. */
function listPhaseFiles(phaseType) {
  return target.props.buildPhases
    .find(phase => phase.props.isa === phaseType)
    .props.files.map(file => file.props.fileRef.props.path)
    .filter(filePath => existsSync(resolvePath('ios', filePath)))
    .map(filePath => path.basename(filePath))
    .sort();
}

describe('Xcode project', () => {
  test('compiles every source file', () => {
    expect(listPhaseFiles('PBXSourcesBuildPhase')).toEqual(
      readdirSync(resolvePath(APP_DIRECTORY))
        .filter(fileName => /\.(swift|mm)$/.test(fileName))
        .sort(),
    );
  });

  test('bundles the print fonts, the images and the privacy manifest', () => {
    expect(listPhaseFiles('PBXResourcesBuildPhase')).toEqual(
      [
        ...Object.values(FONT_FILE_NAMES),
        'Images.xcassets',
        'PrivacyInfo.xcprivacy',
      ].sort(),
    );
  });

  test.each(['Debug', 'Release'])(
    'builds %s for iPhone and iPad, with the version of package.json',
    name => {
      const {buildConfigurations} = target.props.buildConfigurationList.props;

      expect(
        buildConfigurations.find(({props}) => props.name === name).props
          .buildSettings,
      ).toMatchObject({
        PRODUCT_BUNDLE_IDENTIFIER: 'app.checkwright',
        MARKETING_VERSION: JSON.parse(readText('package.json')).version,
        TARGETED_DEVICE_FAMILY: '1,2',
      });
    },
  );
});

describe('Info.plist', () => {
  test.each([
    'NSContactsUsageDescription',
    'NSFaceIDUsageDescription',
    'NSLocalNetworkUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ])('explains %s', key => {
    expect(info[key]).toMatch(/^Checkwright .+\.$/);
  });

  test('uses the scene delegate', () => {
    const {UISceneConfigurations} = info.UIApplicationSceneManifest;

    expect(UISceneConfigurations.UIWindowSceneSessionRoleApplication).toEqual([
      expect.objectContaining({
        UISceneDelegateClassName: '$(PRODUCT_MODULE_NAME).SceneDelegate',
      }),
    ]);
  });

  test('registers the font that the icon library bundles', () => {
    expect(info.UIAppFonts).toEqual(
      readdirSync(
        resolvePath(
          'node_modules/@react-native-vector-icons/material-icons/fonts',
        ),
      ),
    );
  });

  test('allows all four orientations on iPad', () => {
    expect(info['UISupportedInterfaceOrientations~ipad']).toHaveLength(4);
  });

  test('draws the launch screen from assets that exist', () => {
    const {UIColorName, UIImageName} = info.UILaunchScreen;

    expect(readdirSync(resolvePath(ASSETS_DIRECTORY))).toEqual(
      expect.arrayContaining([
        `${UIColorName}.colorset`,
        `${UIImageName}.imageset`,
      ]),
    );
  });
});

test('the privacy manifest declares no tracking and the APIs that libraries call', () => {
  const manifest = plist.parse(
    readText(APP_DIRECTORY, 'PrivacyInfo.xcprivacy'),
  );

  expect(manifest.NSPrivacyTracking).toBe(false);
  expect(
    manifest.NSPrivacyAccessedAPITypes.map(api => api.NSPrivacyAccessedAPIType),
  ).toEqual(
    expect.arrayContaining([
      'NSPrivacyAccessedAPICategoryDiskSpace',
      'NSPrivacyAccessedAPICategoryFileTimestamp',
    ]),
  );
});

test('the app icon is 1024 pixels square with no alpha channel', () => {
  const iconDirectory = `${ASSETS_DIRECTORY}/AppIcon.appiconset`;
  const [{filename}] = JSON.parse(
    readText(iconDirectory, 'Contents.json'),
  ).images;

  const {width, height, alpha} = PNG.sync.read(
    readFileSync(resolvePath(iconDirectory, filename)),
  );

  expect({width, height, alpha}).toEqual({
    width: 1024,
    height: 1024,
    alpha: false,
  });
});

test('the app delegate starts the component that index.js registers', () => {
  expect(readText(APP_DIRECTORY, 'AppDelegate.swift')).toContain(
    `withModuleName: "${JSON.parse(readText('app.json')).name}"`,
  );
});
