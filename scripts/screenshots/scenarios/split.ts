import { ARCHIVED_FRIENDS, FRIENDS } from '../../../dev/demoData/catalog';
import { MAX_PERSON_COUNT } from '../../../src/domain/limits';
import { buildScannedDraft } from '../reviewDrafts';
import type { AppDriver, Scenario } from '../scenario';
import { buildGroupSetup, LONG_NAME } from '../splitSetups';

async function openSplit({ t, press }: AppDriver): Promise<void> {
  await press(t('home:continueDraft'));
  await press(t('actions.continue'));
}

export const scenarios: Scenario[] = [
  {
    name: 'items',
    setup: ({ language }) => ({
      records: 'demo',
      draft: buildScannedDraft(language),
    }),
    async run(driver) {
      const { t, press, capture, changeSettings, language } = driver;
      const pressPerson = (name: string): Promise<void> => press(`${name}, ฿`);
      await openSplit(driver);
      await capture('only-me');
      await press(t('split:people.previousGroup'));
      await capture('unassigned');
      await press(t('split:panel.everyone'));
      for (const names of [
        [t('me'), FRIENDS.ploy[language]],
        [FRIENDS.nat[language]],
        [t('me'), FRIENDS.ben[language]],
      ]) {
        await press(t('split:panel.nextUnassigned'));
        for (const name of names) {
          await pressPerson(name);
        }
      }
      await press(t('split:portions.title'));
      await press(t('split:portions.increase', { name: t('me') }));
      await capture('portions');
      await press(t('actions.done'));
      await capture('by-item');
      await press(t('split:footer.shareRest'));
      await capture('rest-shared');
      await changeSettings({
        faults: { 'storage.setMany': { code: 'unknown' } },
      });
      await press(t('actions.save'));
      await capture('save-failed');
    },
  },
  {
    name: 'equal',
    setup: ({ language }) => ({
      records: 'demo',
      draft: buildScannedDraft(language, {
        splitMode: 'equal',
        roundingText: '0.02',
      }),
    }),
    async run(driver) {
      const { t, press, fill, capture, language } = driver;
      await openSplit(driver);
      await capture('equal-only-me');
      await press(t('split:people.previousGroup'));
      await press(t('split:people.add'));
      await capture('people');
      await fill(t('split:people.search'), ARCHIVED_FRIENDS.ton[language]);
      await capture('people-archived');
      await press(
        t('split:people.addName', { name: ARCHIVED_FRIENDS.ton[language] }),
      );
      await press(t('actions.done'));
      await press(t('split:payer.me'));
      await capture('payer');
      await press(FRIENDS.ploy[language]);
      await capture('equal-friend-paid');
      await press(t('split:people.remove', { name: FRIENDS.ploy[language] }));
      await capture('payer-removed');
    },
  },
  {
    name: 'first-bill',
    setup: ({ language }) => ({ draft: buildScannedDraft(language) }),
    async run(driver) {
      const { t, press, fill, capture, language } = driver;
      const name = FRIENDS.namwan[language];
      await openSplit(driver);
      await press(t('split:people.add'));
      await capture('people-empty');
      await fill(t('split:people.search'), `${LONG_NAME}ก`);
      await capture('people-name-too-long');
      await fill(t('split:people.search'), name);
      await capture('people-new-name');
      await press(t('split:people.addName', { name }));
      await press(t('actions.done'));
      await capture('two-people');
      await press(t('split:modes.equal'));
      await capture('equal');
    },
  },
  {
    name: 'eight-people',
    setup: ({ language }) =>
      buildGroupSetup(language, {
        personCount: 8,
        itemCount: 3,
        assignedCount: 3,
      }),
    async run(driver) {
      const { t, press, fill, capture } = driver;
      await openSplit(driver);
      await capture('eight-people');
      await press(t('split:portions.title'));
      await fill(t('split:portions.field', { name: t('me') }), '0');
      await capture('portions-invalid');
    },
  },
  {
    name: 'twenty-people',
    setup: ({ language }) =>
      buildGroupSetup(language, {
        personCount: 20,
        itemCount: 100,
        assignedCount: 60,
        hasLongNames: true,
      }),
    async run(driver) {
      const { t, press, capture } = driver;
      await openSplit(driver);
      await capture('twenty-people');
      await press(t('split:panel.everyone'));
      await press(t('split:portions.title'));
      await capture('twenty-portions');
      await press(t('actions.done'));
      await press(t('split:modes.equal'));
      await press(t('split:payer.me'));
      await press(LONG_NAME);
      await capture('twenty-equal');
    },
  },
  {
    name: 'person-limit',
    setup: ({ language }) =>
      buildGroupSetup(language, {
        personCount: MAX_PERSON_COUNT,
        itemCount: 1,
        assignedCount: 1,
      }),
    async run(driver) {
      await openSplit(driver);
      await driver.press(driver.t('split:people.edit'));
      await driver.capture('person-limit');
    },
  },
];
