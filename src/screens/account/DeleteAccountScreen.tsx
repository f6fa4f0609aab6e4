import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { Banner } from '../../components/Banner';
import { TextField } from '../../components/fields/TextField';
import { Header } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { ScreenScroll } from '../../components/layout/ScreenScroll';
import { SuccessScreen } from '../../components/layout/SuccessScreen';
import { SectionHeader } from '../../components/lists/SectionHeader';
import { useAsyncAction } from '../../components/useAsyncAction';
import { SIGNED_OUT_OWNER_ID } from '../../domain/records/collections';
import type { StackScreenProps } from '../../navigation/routes';
import {
  deleteAccount,
  selectPendingDeletion,
} from '../../store/account/deleteAccount';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectIsPremium } from '../../store/premium/premiumSelectors';
import { useOpenLink } from '../shared/useOpenLink';
import { SPACING } from '../../theme/metrics';
import { CancelDeletionButton } from './deletion/CancelDeletionButton';
import { DeletionFooter } from './deletion/DeletionFooter';
import { DeletionProgress } from './deletion/DeletionProgress';
import { DeletionWarning } from './deletion/DeletionWarning';
import {
  type LocalDataChoice,
  LocalDataOptions,
} from './deletion/LocalDataOptions';
import { useTypedConfirmation } from './deletion/useTypedConfirmation';

export function DeleteAccountScreen({
  navigation,
}: StackScreenProps<'DeleteAccount'>): ReactNode {
  const { t } = useTranslation('account');
  const dispatch = useAppDispatch();
  const openLink = useOpenLink();
  const isPremium = useAppSelector(selectIsPremium);
  const pendingDeletion = useAppSelector(selectPendingDeletion);
  const isDeleted = useAppSelector(
    state => state.session.ownerId === SIGNED_OUT_OWNER_ID,
  );
  const [choice, setChoice] = useState<LocalDataChoice>(
    pendingDeletion?.keepLocalData === false ? 'wipe' : 'keep',
  );
  // Another phone can delete the account while this screen is open, and that keeps the local data.
  const [appliedChoice, setAppliedChoice] = useState<LocalDataChoice>('keep');
  const confirmation = useTypedConfirmation();

  const deletion = useAsyncAction(() => {
    Keyboard.dismiss();
    setAppliedChoice(choice);
    return dispatch(deleteAccount({ keepLocalData: choice === 'keep' }));
  });

  function startDeletion(): void {
    if (confirmation.validateText()) {
      deletion.run();
    }
  }

  function openSignIn(): void {
    // The user can return with another account, which needs its own confirmation.
    confirmation.clearText();
    navigation.navigate('SignIn', { reason: 'backup' });
  }

  if (deletion.isPending) {
    return <DeletionProgress choice={appliedChoice} />;
  }
  if (isDeleted) {
    return (
      <SuccessScreen
        title={t('delete.resultTitle')}
        message={t(`delete.${appliedChoice}.result`)}
        onDone={navigation.goBack}
      />
    );
  }
  return (
    <Screen
      footer={
        <DeletionFooter
          error={deletion.error}
          onDelete={startDeletion}
          onSignIn={openSignIn}
        />
      }
    >
      <Header title={t('delete.title')} onBack={navigation.goBack} />
      <ScreenScroll>
        <DeletionWarning>
          <CancelDeletionButton onCancelled={navigation.goBack} />
        </DeletionWarning>
        <Banner
          tone={isPremium ? 'warning' : 'primary'}
          message={t('delete.subscription')}
          action={{
            label: t('delete.manage'),
            onPress: () => openLink('subscriptions'),
          }}
        />
        <SectionHeader title={t('delete.localData')} />
        <LocalDataOptions value={choice} onChange={setChoice} />
        <TextField {...confirmation.fieldProps} style={styles.confirmation} />
      </ScreenScroll>
    </Screen>
  );
}

const styles = StyleSheet.create({ confirmation: { marginTop: SPACING.sm } });
