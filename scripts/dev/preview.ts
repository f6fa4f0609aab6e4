import { stripVTControlCharacters } from 'node:util';
import waitOn from 'wait-on';
import { isPortFree } from './prerequisites';
import { startProcessGroup } from './processGroup';

export const PREVIEW_PORT = 8082;
export const PREVIEW_URL = `http://127.0.0.1:${PREVIEW_PORT}`;
export const DEV_READY_TEXT = `Salueng is running at ${PREVIEW_URL}`;

/** Returns the bundle's code. Rejects with the build error. */
export async function buildPreviewBundle(
  page: 'phone' | 'controls',
  { isDevelopment = true } = {},
): Promise<string> {
  const response = await fetch(
    `${PREVIEW_URL}/dev/preview/${page}/main.bundle?platform=web&dev=${isDevelopment}`,
  );
  const body = await response.text();
  if (!response.ok) {
    throw new Error(stripVTControlCharacters(JSON.parse(body).message));
  }
  return body;
}

/** Waits for the preview's Metro and builds its bundles. */
export async function buildPreviewBundles(): Promise<void> {
  await waitOn({ resources: [`tcp:127.0.0.1:${PREVIEW_PORT}`] });
  await buildPreviewBundle('phone');
  await buildPreviewBundle('controls');
}

/** Runs `task` against the running preview or, without one, against its own `npm run dev`. */
export async function runWithPreview(task: () => Promise<void>): Promise<void> {
  const devServer = (await isPortFree(PREVIEW_PORT))
    ? startProcessGroup('npm', ['run', 'dev'], { isQuiet: true })
    : null;
  try {
    await (devServer?.waitForOutput(DEV_READY_TEXT) ?? buildPreviewBundles());
    await task();
  } finally {
    await devServer?.stop();
  }
}
