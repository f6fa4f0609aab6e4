/** The browser entry point: the real app and Firebase client, with stand-ins for the phone. */
import { createRoot } from 'react-dom/client';
import { AppRegistry } from 'react-native';
import { name as appName } from '../../../app.json';
import { App } from '../../../src/App';
import { applyDeviceSetup } from '../../deviceSetup';
import { PENDING_SETUP_KEY } from '../storageKeys';
import { createBrowserStandIns } from './browserStandIns';
import { cancelClicksAfterDrag } from './cancelClicksAfterDrag';
import { SystemOverlay } from './SystemOverlay';

/** In a narrow window the app fills the page, and has no status bar to avoid. */
function updateFrameClass(): void {
  const fillsParent =
    window.parent !== window && window.parent.innerWidth === window.innerWidth;
  document.documentElement.classList.toggle('frameless', fillsParent);
}

async function startPreview(): Promise<void> {
  const standIns = createBrowserStandIns();
  // For the browser console and the screenshot scenarios.
  Object.assign(window, { standIns });

  const pendingSetup = localStorage.getItem(PENDING_SETUP_KEY);
  if (pendingSetup !== null) {
    localStorage.removeItem(PENDING_SETUP_KEY);
    await applyDeviceSetup(standIns, JSON.parse(pendingSetup));
  }
  // A phone has its fonts before the first layout.
  await Promise.all(Array.from(document.fonts, font => font.load()));

  createRoot(document.getElementById('system')!).render(
    <SystemOverlay {...standIns} />,
  );
  AppRegistry.registerComponent(appName, () => App);
  AppRegistry.runApplication(appName, {
    rootTag: document.getElementById('app'),
    initialProps: { services: standIns.services },
  });
}

updateFrameClass();
window.addEventListener('resize', updateFrameClass);
cancelClicksAfterDrag();
startPreview();
