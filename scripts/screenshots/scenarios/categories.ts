import {
  buildBudgetEntry,
  buildCategory,
  buildExpenseEntry,
} from '../../../tests/support/recordFactories';
import type { Scenario } from '../scenario';

const NAMES = { en: 'Pets', th: 'สัตว์เลี้ยง' };
const PETS = buildCategory({ nameEn: NAMES.en, nameTh: NAMES.th });

export const scenarios: Scenario[] = [
  {
    name: 'manage',
    setup: {
      records: [
        { collection: 'categories', record: PETS },
        buildExpenseEntry({ categoryId: PETS.id }),
        buildExpenseEntry({ categoryId: PETS.id }),
        buildBudgetEntry({ categoryId: PETS.id }),
      ],
    },
    async run({ t, press, fill, capture, page, language }) {
      await press(t('tabs.Settings'));
      await press(t('categories:title'));
      await capture('list');
      await press(NAMES[language]);
      await capture('edit');
      await press(t('categories:delete.label'));
      await capture('delete');
      await press(t('actions.delete'));
      await page.getByText(t('categories:edit')).waitFor({ state: 'hidden' });
      await capture('empty');
      await press(t('categories:add'));
      await fill(t('fields.name'), 'food');
      await press(t('actions.save'));
      await capture('duplicate');
    },
  },
];
