import { type ReactElement, useSyncExternalStore } from 'react';
import { LANGUAGES } from '../../../src/domain/language';
import type { PermissionStatus } from '../../../src/services/permission';
import type { DeviceSetup } from '../../deviceSetup';
import {
  BILLING_OUTCOMES,
  type Settings,
  SIGN_IN_OUTCOMES,
} from '../../standIns/settings';
import { TEST_LOGINS } from '../../standIns/testLogins';
import { clearIndexedDbStorage } from '../indexedDbStorage';
import { SAMPLE_RECEIPT_URIS } from '../sampleReceipts';
import { PENDING_SETUP_KEY } from '../storageKeys';
import { Select } from './Select';

const PERMISSION_STATUSES: PermissionStatus[] = [
  'granted',
  'requestable',
  'blocked',
  'unavailable',
];

export function Controls({ settings }: { settings: Settings }): ReactElement {
  const state = useSyncExternalStore(settings.subscribe, settings.get);

  async function reinstallApp(setup: DeviceSetup): Promise<void> {
    // Stop the app first, so that it cannot write after the storage is cleared.
    document.getElementById('phone')?.remove();
    await clearIndexedDbStorage();
    localStorage.clear();
    settings.set({ subscription: null });
    localStorage.setItem(PENDING_SETUP_KEY, JSON.stringify(setup));
    location.reload();
  }

  return (
    <>
      <h1>Salueng preview</h1>
      <p>
        These controls stand in for the phone and the app store. Scanning is
        real.
      </p>

      <h2>Phone</h2>
      <div className="group">
        <label>
          Offline
          <input
            type="checkbox"
            checked={!state.isOnline}
            onChange={event =>
              settings.set({ isOnline: !event.target.checked })
            }
          />
        </label>
        <Select
          label="System language"
          value={state.language}
          options={LANGUAGES}
          getOptionLabel={language => (language === 'th' ? 'ไทย' : 'English')}
          onChange={language => {
            settings.set({ language });
            location.reload();
          }}
        />
        <Select
          label="Sample receipt"
          value={state.cameraPhotoUri}
          options={[...Object.values(SAMPLE_RECEIPT_URIS), null]}
          getOptionLabel={uri => uri?.split('/').pop() ?? 'camera error'}
          onChange={cameraPhotoUri => settings.set({ cameraPhotoUri })}
        />
      </div>

      <h2>Permissions</h2>
      <div className="group">
        <Select
          label="Camera"
          value={state.cameraPermission}
          options={PERMISSION_STATUSES}
          onChange={cameraPermission => settings.set({ cameraPermission })}
        />
        <Select
          label="Notifications"
          value={state.notificationPermission}
          options={PERMISSION_STATUSES}
          onChange={notificationPermission =>
            settings.set({ notificationPermission })
          }
        />
      </div>

      <h2>Account</h2>
      <div className="group">
        <Select
          label="Test login"
          value={state.login}
          options={TEST_LOGINS}
          getOptionLabel={login => login.displayName}
          onChange={login => settings.set({ login })}
        />
        <Select
          label="Sign-in outcome"
          value={state.signInOutcome}
          options={SIGN_IN_OUTCOMES}
          onChange={signInOutcome => settings.set({ signInOutcome })}
        />
        <Select
          label="Billing outcome"
          value={state.billingOutcome}
          options={BILLING_OUTCOMES}
          onChange={billingOutcome => settings.set({ billingOutcome })}
        />
      </div>

      <div className="actions">
        <button onClick={() => reinstallApp({ records: 'demo' })}>
          Load demo data
        </button>
        <button onClick={() => reinstallApp({})}>Reset</button>
      </div>
      <p>
        Both erase this phone and sign it out. Accounts keep their cloud data.
      </p>
    </>
  );
}
