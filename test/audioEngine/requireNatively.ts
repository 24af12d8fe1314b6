import path from 'node:path';

const nodeRequire = process.getBuiltinModule('module').createRequire(path.resolve('package.json'));

/** Loads a module with Node's own loader, outside Jest's sandbox and any bundler. */
export function requireNatively<Exports>(specifier: string): Exports {
  return nodeRequire(specifier);
}
