import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useStore } from 'react-redux';
import { Header } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { ScreenScroll } from '../../components/layout/ScreenScroll';
import { useSheet } from '../../components/sheets/useSheet';
import { TextButton } from '../../components/TextButton';
import { useAsyncAction } from '../../components/useAsyncAction';
import type { BillDraft } from '../../domain/draft/billDraft';
import type { StackScreenProps } from '../../navigation/routes';
import type { IdentityProvider } from '../../services/auth';
import { selectUnfinishedDraft } from '../../store/editor/editorSelectors';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import type { RootState } from '../../store/rootReducer';
import { selectIsSessionExpired } from '../../store/session/sessionSlice';
import { signIn } from '../../store/session/sessionThunks';
import { UnfinishedDraftSheet } from '../shared/UnfinishedDraftSheet';
import { useScanFlow } from '../shared/useScanFlow';
import { ProviderButton } from './ProviderButton';
import { SignInFailureBanner } from './SignInFailureBanner';
import { SignInIntro } from './SignInIntro';

/** The platform's own provider comes first. */
const PROVIDERS: IdentityProvider[] =
  Platform.OS === 'android' ? ['google', 'apple'] : ['apple', 'google'];

export function SignInScreen({
  navigation,
  route,
}: StackScreenProps<'SignIn'>): ReactNode {
  const { reason } = route.params;
  const { t } = useTranslation(['signIn', 'common']);
  const dispatch = useAppDispatch();
  const store = useStore<RootState>();
  const isSessionExpired = useAppSelector(selectIsSessionExpired);
  const needsAccount =
    isSessionExpired || reason === 'premium' || reason === 'feedback';
  const { continueScan, openReview } = useScanFlow();
  const draftSheet = useSheet<BillDraft>();
  const [lastProvider, setLastProvider] = useState<IdentityProvider | null>(
    null,
  );

  const attempt = useAsyncAction(async (provider: IdentityProvider) => {
    setLastProvider(provider);
    const previousDraftId = selectUnfinishedDraft(store.getState())?.id;
    await dispatch(signIn(provider));
    if (!navigation.isFocused()) {
      return;
    }
    const draft = selectUnfinishedDraft(store.getState());
    if (reason !== 'scan') {
      navigation.goBack();
    } else if (draft !== null && draft.id !== previousDraftId) {
      // The account has its own draft, which the user has not agreed to replace.
      draftSheet.open(draft);
    } else {
      continueScan();
    }
  });

  function closeSheetAndNavigate(navigate: () => void): void {
    draftSheet.close();
    if (navigation.isFocused()) {
      navigate();
    }
  }

  return (
    <Screen
      footer={
        <>
          <SignInFailureBanner error={attempt.error} />
          {PROVIDERS.map(provider => (
            <ProviderButton
              key={provider}
              provider={provider}
              pendingProvider={attempt.isPending ? lastProvider : null}
              onPress={attempt.run}
            />
          ))}
          <TextButton
            label={t(needsAccount ? 'common:actions.notNow' : 'skip')}
            onPress={navigation.goBack}
          />
        </>
      }
    >
      <Header onClose={navigation.goBack} />
      <ScreenScroll>
        <SignInIntro reason={reason} isSessionExpired={isSessionExpired} />
      </ScreenScroll>
      <UnfinishedDraftSheet
        isVisible={draftSheet.props.isVisible}
        draft={draftSheet.data}
        onContinue={() => closeSheetAndNavigate(openReview)}
        onReplace={() => closeSheetAndNavigate(continueScan)}
        onClose={() => closeSheetAndNavigate(navigation.popToTop)}
      />
    </Screen>
  );
}
