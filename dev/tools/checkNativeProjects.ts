// Checks everything about the phone builds that needs neither Xcode nor the Android SDK.
import { spawnSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import { XcodeProject } from '@bacons/xcode';
import packageJson from '../../package.json';

const OUTPUT_DIRECTORY = 'build/native-check';
const PLATFORMS = ['android', 'ios'] as const;
const REACT_NATIVE_CLI = 'node_modules/react-native/cli.js';
const CODEGEN_SCRIPT = 'node_modules/react-native/scripts/generate-codegen-artifacts.js';
const HERMES_DIRECTORY = process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';
const HERMES_COMPILER = `node_modules/hermes-compiler/hermesc/${HERMES_DIRECTORY}/hermesc`;
const KOTLIN_DIRECTORY = 'android/app/src/main/java/app/versine/mobile';

type PlatformName = (typeof PLATFORMS)[number];

function runCommand(command: string, commandArguments: string[]): string {
  const { status, stdout, stderr, error } = spawnSync(command, commandArguments, {
    encoding: 'utf8',
    maxBuffer: Infinity,
  });
  if (status !== 0) {
    const output = error?.message ?? stdout + stderr;
    throw new Error(`${command} ${commandArguments.join(' ')} failed:\n${output}`);
  }
  return stdout;
}

function requireNone(description: string, items: string[]): void {
  if (items.length > 0) {
    throw new Error(`${description}: ${items.join(', ')}`);
  }
}

function checkReleaseBundle(platform: PlatformName): void {
  const bundlePath = `${OUTPUT_DIRECTORY}/${platform}.bundle`;
  runCommand(process.execPath, [
    REACT_NATIVE_CLI,
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
  ]);
  const { sources }: { sources: string[] } = JSON.parse(
    fs.readFileSync(`${bundlePath}.map`, 'utf8'),
  );
  const modulePaths = sources.map(source => path.relative('.', source));
  if (!modulePaths.includes('src/App.tsx')) {
    throw new Error(`${bundlePath}.map does not list src/App.tsx, so its paths cannot be checked`);
  }
  requireNone(
    `The ${platform} release bundle contains development modules`,
    modulePaths.filter(modulePath => /^(dev|test)\/|^src\/.*__tests__\//.test(modulePath)),
  );
  runCommand(HERMES_COMPILER, ['-O', '-w', '-emit-binary', `-out=${bundlePath}.hbc`, bundlePath]);
}

function checkAutolinking(platform: PlatformName): void {
  const config = JSON.parse(runCommand(process.execPath, [REACT_NATIVE_CLI, 'config']));
  const nativeLibraries = Object.keys(packageJson.dependencies).filter(
    name => name !== 'react-native' && fs.globSync(`node_modules/${name}/*.podspec`).length > 0,
  );
  requireNone(
    `These libraries are not linked on ${platform}`,
    nativeLibraries.filter(name => !config.dependencies[name]?.platforms[platform]),
  );
}

/** Returns the methods that codegen requires of a module, and the file that must define them. */
function readModuleContract(
  platform: PlatformName,
  moduleName: string,
  codegenDirectory: string,
): { declarations: string[]; sourcePath: string } {
  const readGeneratedFile = (fileName: string): string =>
    fs.readFileSync(fs.globSync(`${codegenDirectory}/**/${fileName}`)[0], 'utf8');

  if (platform === 'android') {
    const methods = readGeneratedFile(`Native${moduleName}Spec.java`).matchAll(
      /public abstract \S+ (\w+)\(/g,
    );
    return {
      declarations: Array.from(methods, ([, name]) => `override fun ${name}(`),
      sourcePath: `${KOTLIN_DIRECTORY}/${moduleName}Module.kt`,
    };
  }
  const header = readGeneratedFile(`${packageJson.codegenConfig.name}.h`);
  const protocol = header.split(`@protocol Native${moduleName}Spec `)[1].split('@end')[0];
  return {
    declarations: protocol.match(/^- [^;]+/gm) ?? [],
    sourcePath: `ios/Versine/Modules/RCT${moduleName}.mm`,
  };
}

function checkTurboModules(platform: PlatformName): void {
  const codegenDirectory = `${OUTPUT_DIRECTORY}/codegen-${platform}`;
  runCommand(process.execPath, [CODEGEN_SCRIPT, '-p', '.', '-t', platform, '-o', codegenDirectory]);
  const removeWhitespace = (text: string): string => text.replace(/\s/g, '');
  for (const moduleName of Object.keys(packageJson.codegenConfig.ios.modulesProvider)) {
    const { declarations, sourcePath } = readModuleContract(platform, moduleName, codegenDirectory);
    const source = removeWhitespace(fs.readFileSync(sourcePath, 'utf8'));
    requireNone(
      `${sourcePath} does not define`,
      declarations.filter(declaration => !source.includes(removeWhitespace(declaration))),
    );
  }
}

function checkXcodeProject(): void {
  const target = XcodeProject.open(
    'ios/Versine.xcodeproj/project.pbxproj',
  ).rootObject.getMainAppTarget('ios')!;
  const builtPaths = [target.getSourcesBuildPhase(), target.getResourcesBuildPhase()]
    .flatMap(phase => phase.props.files)
    .map(buildFile => path.join('ios', buildFile.props.fileRef!.props.path!));
  const expectedPaths = fs.globSync([
    'ios/Versine/**/*.{swift,mm,xcprivacy}',
    'assets/fonts/*.ttf',
  ]);
  requireNone(
    'The Xcode project refers to missing files',
    builtPaths.filter(builtPath => !fs.existsSync(builtPath)),
  );
  requireNone(
    'The Xcode target omits',
    expectedPaths.filter(expectedPath => !builtPaths.includes(expectedPath)),
  );
}

function runCheck(name: string, check: () => void): void {
  try {
    check();
    console.log(`ok      ${name}`);
  } catch (error) {
    console.error(`FAILED  ${name}\n${(error as Error).message}`);
    process.exitCode = 1;
  }
}

fs.rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
fs.mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
runCheck('Xcode project', checkXcodeProject);
for (const platform of PLATFORMS) {
  runCheck(`${platform} autolinking`, () => checkAutolinking(platform));
  runCheck(`${platform} TurboModules`, () => checkTurboModules(platform));
  runCheck(`${platform} release bundle`, () => checkReleaseBundle(platform));
}
