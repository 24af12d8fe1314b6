import fs from 'node:fs';
import path from 'node:path';
import vm from 'node:vm';
import type * as AudioLibrary from 'react-native-audio-api';
import { ADDON_FILE_NAME, LIBRARY_FILE_NAME, buildHost } from './buildHost';
import { requireNatively } from './requireNatively';

export interface Host {
  /** The classes of react-native-audio-api, bound to its C++ engine. */
  readonly library: typeof AudioLibrary;
  /** Pulls the newest AudioContext, and runs its event callbacks after each quantum. */
  renderQuanta(
    left: ArrayBufferLike,
    right: ArrayBufferLike,
    startFrame: number,
    quantumCount: number,
  ): void;
}

const returnArgument = (argument: unknown) => argument;

/** What the library reads from its dependencies while it loads. */
const STUB_MODULES: Record<string, object> = {
  react: { createContext: () => ({}), forwardRef: returnArgument, memo: returnArgument },
  'react-native': {
    Image: {},
    Platform: { OS: 'ios', select: (options: { ios: unknown }) => options.ios },
    StyleSheet: { create: returnArgument },
    TurboModuleRegistry: {
      get: () => ({ getDevicePreferredSampleRate: () => 48000, isFfmpegEnabled: () => false }),
    },
  },
};

function requireStub(specifier: string): object {
  if (!(specifier in STUB_MODULES)) {
    throw new Error(`The audio engine host has no stub for ${specifier}`);
  }
  return STUB_MODULES[specifier];
}

function loadLibrary(filename: string): typeof AudioLibrary {
  const libraryModule = { exports: {} };
  const source = fs.readFileSync(filename, 'utf8');
  vm.compileFunction(source, ['module', 'require'], { filename })(libraryModule, requireStub);
  return libraryModule.exports as typeof AudioLibrary;
}

let host: Host | undefined;

/** Loads the phone's audio engine into this process, and builds it first if necessary. */
export function loadHost(): Host {
  if (!host) {
    const buildDirectory = buildHost();
    // The addon installs the globals that the library reads while it loads.
    const { renderQuanta } = requireNatively<Host>(path.join(buildDirectory, ADDON_FILE_NAME));
    host = { renderQuanta, library: loadLibrary(path.join(buildDirectory, LIBRARY_FILE_NAME)) };
  }
  return host;
}
