import {readdirSync} from 'node:fs';
import {readText, resolvePath, runScript} from './projectFiles';

const {dependencies} = JSON.parse(readText('package.json'));

const NATIVE_LIBRARIES = Object.keys(dependencies).filter(
  name =>
    name !== 'react-native' &&
    readdirSync(resolvePath('node_modules', name)).some(fileName =>
      fileName.endsWith('.podspec'),
    ),
);

describe('autolinking', () => {
  let configuration;

  beforeAll(() => {
    configuration = JSON.parse(
      runScript('node_modules/react-native/cli.js', 'config'),
    );
  });

  test.each(['android', 'ios'])(
    'links every native library on %s',
    platform => {
      const linkedLibraries = Object.values(configuration.dependencies)
        .filter(library => library.platforms[platform])
        .map(library => library.name);

      expect(linkedLibraries.sort()).toEqual([...NATIVE_LIBRARIES].sort());
      expect(linkedLibraries).toContain('@op-engineering/op-sqlite');
    },
  );

  test('finds both projects', () => {
    expect(configuration.project).toMatchObject({
      android: {applicationId: 'app.checkwright'},
      ios: {xcodeProject: {name: expect.stringMatching(/^Checkwright\./)}},
    });
  });
});

test.each(['react-native-print', 'react-native-select-contact'])(
  'the installed %s has every line that its patch adds',
  name => {
    const patch = readText('patches', `${name}+${dependencies[name]}.patch`);
    const filePatches = patch.split(/^\+\+\+ b\//m).slice(1);

    const missingLines = filePatches.flatMap(filePatch => {
      const [filePath, ...lines] = filePatch.split('\n');
      const installedLines = readText(filePath).split('\n');
      return lines.filter(
        line => line.startsWith('+') && !installedLines.includes(line.slice(1)),
      );
    });

    expect(filePatches).not.toHaveLength(0);
    expect(missingLines).toEqual([]);
  },
);
