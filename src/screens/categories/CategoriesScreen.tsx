import Plus from 'lucide-react-native/icons/plus';
import Tag from 'lucide-react-native/icons/tag';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { CategoryIcon } from '../../components/CategoryIcon';
import { IconTile } from '../../components/IconTile';
import { Header } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { ScreenScroll } from '../../components/layout/ScreenScroll';
import { ListCard } from '../../components/lists/ListCard';
import { ListRow } from '../../components/lists/ListRow';
import { SectionHeader } from '../../components/lists/SectionHeader';
import { useSheet } from '../../components/sheets/useSheet';
import {
  BUILT_IN_CATEGORIES,
  type Category,
  getCategoryName,
} from '../../domain/categories';
import { useLanguage } from '../../i18n/useLanguage';
import type { StackScreenProps } from '../../navigation/routes';
import { selectCategories } from '../../store/categories/categorySelectors';
import { useAppSelector } from '../../store/hooks';
import { CategorySheet } from './CategorySheet';
import { CustomCategoryRow } from './CustomCategoryRow';

export function CategoriesScreen({
  navigation,
}: StackScreenProps<'Categories'>): ReactNode {
  const { t } = useTranslation('categories');
  const language = useLanguage();
  const sheet = useSheet<Category | null>();
  const customCategories = useAppSelector(selectCategories).filter(
    category => !category.builtIn,
  );
  return (
    <Screen
      footer={
        <Button label={t('add')} icon={Plus} onPress={() => sheet.open(null)} />
      }
    >
      <Header title={t('title')} onBack={navigation.goBack} />
      <ScreenScroll>
        <SectionHeader title={t('custom')} />
        <ListCard>
          {customCategories.length === 0 && (
            <ListRow
              leading={<IconTile icon={Tag} size="small" />}
              title={t('emptyTitle')}
              subtitle={t('emptyMessage')}
            />
          )}
          {customCategories.map(category => (
            <CustomCategoryRow
              key={category.id}
              category={category}
              onPress={sheet.open}
            />
          ))}
        </ListCard>
        <SectionHeader title={t('builtIn')} />
        <ListCard>
          {BUILT_IN_CATEGORIES.map(category => (
            <ListRow
              key={category.id}
              leading={<CategoryIcon category={category} size="small" />}
              title={getCategoryName(category, language)}
            />
          ))}
        </ListCard>
      </ScreenScroll>
      <CategorySheet
        key={sheet.key}
        {...sheet.props}
        category={sheet.data ?? null}
      />
    </Screen>
  );
}
