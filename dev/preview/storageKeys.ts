/** The `localStorage` keys through which the controls and scripts configure the phone page. */

/** `Partial<StandInSettings>` as JSON. */
export const SETTINGS_KEY = 'preview.settings';
/** A `DeviceSetup` as JSON, which the next page load applies and removes. */
export const PENDING_SETUP_KEY = 'preview.pendingSetup';
