import path from 'node:path';

/** Throws if one of a bundle's `sources`, each absolute or relative to the project, is in dev/. */
export function assertNoDevSources(
  bundleName: string,
  sources: string[],
): void {
  const devDirectory = path.resolve('dev') + path.sep;
  const devSources = sources.filter(source =>
    path.resolve(source).startsWith(devDirectory),
  );
  if (devSources.length > 0) {
    throw new Error(
      `The ${bundleName} bundle contains ${devSources.join(', ')}`,
    );
  }
}
