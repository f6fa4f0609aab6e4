import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { Banner } from '../../components/Banner';
import { selectHasDraftWriteFailed } from '../../store/editor/editorSelectors';
import { writeDraft } from '../../store/editor/writeDraft';
import { useAppDispatch, useAppSelector } from '../../store/hooks';

/** Renders nothing unless the last write of the draft failed. */
export function WriteFailureBanner({
  style,
}: {
  style?: StyleProp<ViewStyle>;
}): ReactNode {
  const { t } = useTranslation(['review', 'common']);
  const dispatch = useAppDispatch();
  const hasWriteFailed = useAppSelector(selectHasDraftWriteFailed);
  return (
    hasWriteFailed && (
      <View style={style}>
        <Banner
          tone="negative"
          message={t('writeFailed')}
          action={{
            label: t('common:actions.tryAgain'),
            onPress: () => dispatch(writeDraft()),
          }}
        />
      </View>
    )
  );
}
