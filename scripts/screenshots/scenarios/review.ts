import { LOCAL_MERCHANTS } from '../../../dev/demoData/catalog';
import {
  createEmptyDraft,
  createEmptyItem,
} from '../../../src/domain/draft/createDraft';
import { setLineTotal } from '../../../src/domain/draft/itemEdits';
import { MAX_ITEM_COUNT } from '../../../src/domain/limits';
import { buildMisreadDraft, buildScannedDraft } from '../reviewDrafts';
import type { Scenario } from '../scenario';

export const scenarios: Scenario[] = [
  {
    name: 'scan',
    setup: ({ language }) => ({ draft: buildMisreadDraft(language) }),
    async run({ t, press, fill, scrollBy, capture, page }) {
      await press(t('home:continueDraft'));
      await capture('mismatch');
      await press(t('review:items.needsReview'));
      await capture('item-editor');
      await press(t('review:editor.nextItem'));
      await capture('next-item');
      await press(t('actions.done'));
      await press(t('review:mismatch.less', { amount: '' }));
      await capture('mismatch-fixes');
      await press(t('review:mismatch.item'));
      await scrollBy(1000);
      await capture('match');
      await press(t('review:mismatch.itemName'));
      await fill(t('review:fields.lineTotal'), '9'.repeat(20));
      await capture('item-error');
      await press(t('review:editor.delete'));
      await scrollBy(-1000);
      await capture('undo');
      await press(t('photo.open'));
      await capture('viewer');
      await page.getByRole('img', { name: t('review:photo.title') }).dblclick();
      await capture('viewer-zoomed');
      await press(t('review:viewer.rotate'));
      await capture('viewer-rotated');
      await press(t('actions.close'));
      await press(t('actions.back'));
      await capture('leave');
    },
  },
  {
    name: 'surplus',
    setup: ({ language }) => ({
      draft: buildScannedDraft(language, { roundingText: '0.75' }),
    }),
    async run({ t, press, capture }) {
      await press(t('home:continueDraft'));
      await press(t('review:mismatch.more', { amount: '฿0.75' }));
      await capture('surplus-fixes');
    },
  },
  {
    name: 'photo-error',
    setup: {
      settings: { faults: { 'photoPicker.pickPhoto': { code: 'unknown' } } },
    },
    async run({ t, press, capture }) {
      await press(t('actions.enterManually'));
      await press(t('review:photo.attach'));
      await capture('photo-error');
    },
  },
  {
    name: 'manual',
    async run({ t, press, fill, changeSettings, capture }) {
      await press(t('actions.enterManually'));
      await capture('manual-empty');
      await press(t('review:items.add'));
      await fill(t('review:fields.lineTotal'), '1250.50');
      await capture('new-item');
      await press(t('actions.done'));
      await press('+10%');
      await press('+7%');
      await press(t('review:fields.rounding'));
      await fill(t('review:fields.rounding'), '0.16');
      await capture('percentages');
      await changeSettings({
        faults: { 'storage.setMany': { code: 'unknown' } },
      });
      await press(t('fields.currency'));
      await fill(t('currencyPicker.search'), 'JPY');
      await press('JPY');
      await capture('errors');
    },
  },
  {
    name: 'other-month',
    setup: ({ language }) => ({
      draft: buildScannedDraft(language, { date: '2025-11-27' }),
    }),
    async run({ t, press, capture }) {
      await press(t('home:continueDraft'));
      await capture('other-month');
    },
  },
  {
    name: 'unread',
    setup: ({ language }) => ({
      draft: buildScannedDraft(language, { items: [] }),
    }),
    async run({ t, press, changeSettings, capture }) {
      await press(t('home:continueDraft'));
      await capture('no-items');
      await press(t('photo.open'));
      await press(t('review:photo.remove'));
      await capture('remove-photo');
      await press(t('actions.cancel'));
      await press(t('actions.close'));
      await changeSettings({
        faults: { 'photoStore.get': { code: 'unknown' } },
      });
      await press(t('photo.open'));
      await capture('viewer-unavailable');
      await changeSettings({
        faults: { 'photoStore.get': { delayMs: 600_000 } },
      });
      await press(t('actions.tryAgain'));
      await capture('viewer-loading');
    },
  },
  {
    name: 'edit',
    setup: { records: 'demo' },
    async run({ t, press, fill, capture, language }) {
      await press(LOCAL_MERCHANTS.kitchen.name[language]);
      await press(t('bills:detail.edit'));
      await capture('edit');
      await fill(t('review:fields.discount'), '50');
      await press(t('actions.close'));
      await capture('discard-edit');
    },
  },
  {
    name: 'limit',
    setup: ({ today }) => ({
      draft: {
        ...createEmptyDraft(today, 'VND'),
        items: Array.from({ length: MAX_ITEM_COUNT }, () =>
          setLineTotal(createEmptyItem(), '4999999', 'VND'),
        ),
        printedTotalText: '999999800',
      },
    }),
    async run({ t, press, scrollBy, capture }) {
      await press(t('home:continueDraft'));
      await scrollBy(100_000);
      await scrollBy(100_000);
      await capture('item-limit');
    },
  },
];
