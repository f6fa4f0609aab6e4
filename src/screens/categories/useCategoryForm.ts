import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createId } from 'uuid';
import { CATEGORY_ICON_NAMES } from '../../components/categoryIcons';
import {
  type AsyncAction,
  useAsyncAction,
} from '../../components/useAsyncAction';
import { type Category, getCategoryName } from '../../domain/categories';
import {
  type CategoryNameResult,
  parseCategoryName,
} from '../../domain/categoryName';
import { MAX_NAME_LENGTH } from '../../domain/limits';
import { useLanguage } from '../../i18n/useLanguage';
import {
  selectCategories,
  selectNextCategoryColorIndex,
} from '../../store/categories/categorySelectors';
import { saveCategory } from '../../store/categories/categoryThunks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';

interface CategoryForm {
  nameText: string;
  nameError: string | null;
  icon: string;
  colorIndex: number;
  isDirty: boolean;
  save: AsyncAction<[]>;
  changeName(text: string): void;
  changeIcon(icon: string): void;
}

function findUnusedIcon(categories: Category[]): string {
  const usedIcons = new Set(categories.map(({ icon }) => icon));
  return (
    CATEGORY_ICON_NAMES.find(icon => !usedIcons.has(icon)) ??
    CATEGORY_ICON_NAMES[0]
  );
}

/** With a null `category`, the form creates one. */
export function useCategoryForm(
  category: Category | null,
  onSaved: () => void,
): CategoryForm {
  const { t } = useTranslation(['categories', 'common']);
  const language = useLanguage();
  const dispatch = useAppDispatch();
  const categories = useAppSelector(selectCategories);
  const colorIndex = useAppSelector(
    state => category?.colorIndex ?? selectNextCategoryColorIndex(state),
  );
  const [initial] = useState(() => ({
    id: category?.id ?? createId(),
    name: category ? getCategoryName(category, language) : '',
    icon: category?.icon ?? findUnusedIcon(categories),
  }));
  const [nameText, setNameText] = useState(initial.name);
  const [nameError, setNameError] = useState<string | null>(null);
  const [icon, setIcon] = useState(initial.icon);

  function formatError(
    failure: Exclude<CategoryNameResult, { ok: true }>,
  ): string {
    if (failure.reason === 'duplicate') {
      return t('duplicate', {
        name: getCategoryName(failure.category, language),
      });
    }
    return failure.reason === 'empty'
      ? t('common:errors.nameRequired')
      : t('common:errors.tooLong', { maximum: MAX_NAME_LENGTH });
  }

  const save = useAsyncAction(async () => {
    const { id } = initial;
    const result = parseCategoryName(
      nameText,
      categories.filter(other => other.id !== id),
    );
    if (!result.ok) {
      setNameError(formatError(result));
      return;
    }
    await dispatch(saveCategory({ id, name: result.name, icon, colorIndex }));
    onSaved();
  });

  return {
    nameText,
    nameError,
    icon,
    colorIndex,
    isDirty: nameText.trim() !== initial.name || icon !== initial.icon,
    save,
    changeName(text) {
      setNameText(text);
      setNameError(null);
    },
    changeIcon: setIcon,
  };
}
