import ImagePlus from 'lucide-react-native/icons/image-plus';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconTile } from '../../../components/IconTile';
import { ConfirmSheet } from '../../../components/sheets/ConfirmSheet';
import { OptionRow } from '../../../components/sheets/OptionRow';
import {
  Sheet,
  type SheetVisibilityProps,
} from '../../../components/sheets/Sheet';
import { useSheet } from '../../../components/sheets/useSheet';

interface PhotoMenuProps extends SheetVisibilityProps {
  /** Called with the menu still open, because iOS cannot present the picker over a closing sheet. */
  onReplace(): void;
  onRemove(): void;
}

export function PhotoMenu({
  onReplace,
  onRemove,
  ...sheetProps
}: PhotoMenuProps): ReactNode {
  const { t } = useTranslation('review');
  const confirmation = useSheet();
  return (
    <>
      <Sheet {...sheetProps} title={t('photo.title')}>
        <View>
          <OptionRow
            role="button"
            label={t('photo.replace')}
            leading={<IconTile icon={ImagePlus} size="medium" />}
            onPress={onReplace}
          />
          <OptionRow
            role="button"
            label={t('photo.remove')}
            leading={<IconTile icon={Trash} tone="negative" size="medium" />}
            isDestructive
            onPress={() => {
              sheetProps.onClose();
              confirmation.open();
            }}
          />
        </View>
      </Sheet>
      <ConfirmSheet
        {...confirmation.props}
        title={t('photo.removeTitle')}
        message={t('photo.removeMessage')}
        confirmLabel={t('photo.remove')}
        onConfirm={() => {
          onRemove();
          confirmation.close();
        }}
      />
    </>
  );
}
