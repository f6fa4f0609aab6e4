import { SAMPLE_RECEIPT_URIS } from '../../../dev/preview/sampleReceipts';
import type { Scenario } from '../scenario';

const MESSAGES = {
  en: 'The service charge on this receipt was read as an item. ',
  th: 'ใบเสร็จนี้อ่านค่าบริการเป็นรายการอาหาร ',
};

export const scenarios: Scenario[] = [
  {
    name: 'send',
    setup: ({ language }) => ({
      settings: { pickedPhotoUri: SAMPLE_RECEIPT_URIS[language] },
    }),
    async run({
      t,
      press,
      fill,
      waitForText,
      changeSettings,
      capture,
      language,
    }) {
      await press(t('tabs.Settings'));
      await press(t('feedback:title'));
      await capture('signed-out');
      await fill(t('feedback:message'), MESSAGES[language].repeat(60));
      await press(t('feedback:signIn'));
      await capture('sign-in');
      await press(t('signIn:providers.google'));
      await press(t('feedback:screenshot.add'));
      await waitForText(t('feedback:screenshot.attached'));
      await capture('too-long');
      await fill(t('feedback:message'), '');
      await press(t('feedback:send'));
      await capture('required');
      await fill(t('feedback:message'), MESSAGES[language]);
      await press(t('actions.back'));
      await capture('discard');
      await press(t('discard.cancel'));
      await changeSettings({ isOnline: false });
      await capture('offline');
      await changeSettings({
        isOnline: true,
        faults: { 'functions.uploadPhoto': { code: 'timeout' } },
      });
      await press(t('feedback:send'));
      await capture('failed');
      await changeSettings({
        faults: { 'functions.uploadPhoto': { code: 'photoQuota' } },
      });
      await press(t('feedback:send'));
      await waitForText(t('feedback:failures.photoQuota'));
      await capture('photo-quota');
      await changeSettings({ faults: {} });
      await press(t('feedback:send'));
      await waitForText(t('feedback:sentTitle'));
      await capture('sent');
    },
  },
];
