import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {findCaptures, readText, runScript} from './projectFiles';

const METHOD_NAMES = [
  'getPrice',
  'purchaseProduct',
  'queryPurchase',
  'restorePurchase',
];
const KOTLIN_MODULE =
  'android/app/src/main/java/app/checkwright/billing/BillingModule.kt';
const OBJECTIVE_C_MODULE = 'ios/Checkwright/RCTNativeBilling.mm';
const SWIFT_MODULE = 'ios/Checkwright/StoreKitBilling.swift';
const OBJECTIVE_C_METHOD =
  /- \(void\)(\w+):\(NSString \*\)productId\s+resolve:\(RCTPromiseResolveBlock\)resolve\s+reject:/g;

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'codegen-'));

// These are the two steps that Gradle runs.
beforeAll(() => {
  const schemaPath = path.join(outputDirectory, 'schema.json');
  const {name, jsSrcsDir} = JSON.parse(readText('package.json')).codegenConfig;
  runScript(
    'node_modules/@react-native/codegen/lib/cli/combine/combine-js-to-schema-cli.js',
    schemaPath,
    jsSrcsDir,
  );
  for (const platform of ['android', 'ios']) {
    runScript(
      'node_modules/react-native/scripts/generate-specs-cli.js',
      `--platform=${platform}`,
      `--schemaPath=${schemaPath}`,
      `--outputDir=${path.join(outputDirectory, platform)}`,
      `--libraryName=${name}`,
      '--libraryType=modules',
    );
  }
});

afterAll(() => rmSync(outputDirectory, {recursive: true}));

test('Kotlin overrides each method of the generated Java class', () => {
  const generatedClass = readText(
    outputDirectory,
    'android/java/com/facebook/fbreact/specs/NativeBillingSpec.java',
  );

  expect(
    findCaptures(generatedClass, /abstract void (\w+)\(String \w+, Promise/g),
  ).toEqual(METHOD_NAMES);
  expect(
    findCaptures(
      readText(KOTLIN_MODULE),
      /override fun (\w+)\(\w+: String, \w+: Promise\)/g,
    ),
  ).toEqual(METHOD_NAMES);
});

test('Objective-C++ implements each method of the generated protocol', () => {
  const generatedHeader = readText(
    outputDirectory,
    'ios/CheckwrightSpecs/CheckwrightSpecs.h',
  );

  expect(findCaptures(generatedHeader, OBJECTIVE_C_METHOD)).toEqual(
    METHOD_NAMES,
  );
  expect(
    findCaptures(readText(OBJECTIVE_C_MODULE), OBJECTIVE_C_METHOD),
  ).toEqual(METHOD_NAMES);
});

test('Swift declares each method that Objective-C++ forwards to', () => {
  expect(
    findCaptures(
      readText(SWIFT_MODULE),
      /func (\w+)\(_ \w+: String, completion:/g,
    ),
  ).toEqual(findCaptures(readText(OBJECTIVE_C_MODULE), /\[_billing (\w+):/g));
});

test('package.json names the Objective-C++ class as the provider', () => {
  const {ios} = JSON.parse(readText('package.json')).codegenConfig;

  expect(readText(OBJECTIVE_C_MODULE)).toContain(
    `@implementation ${ios.modulesProvider.NativeBilling} `,
  );
});

test.each([
  [KOTLIN_MODULE, /resolveStatus\(promise, "(\w+)"/g],
  [SWIFT_MODULE, /createResult\("(\w+)"/g],
])('%s resolves exactly the statuses of the spec', (filePath, pattern) => {
  expect([...new Set(findCaptures(readText(filePath), pattern))]).toEqual(
    findCaptures(readText('specs/NativeBilling.ts'), /\| '(\w+)'/g),
  );
});
