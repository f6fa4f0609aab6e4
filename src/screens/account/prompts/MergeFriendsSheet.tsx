import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Avatar } from '../../../components/Avatar';
import { InsetPanel } from '../../../components/InsetPanel';
import { Row } from '../../../components/layout/Row';
import { Text } from '../../../components/Text';
import {
  dismissFriendMerge,
  type DuplicateFriends,
  mergeFriends,
  selectDuplicateFriends,
} from '../../../store/account/duplicateFriends';
import { selectBillCountsByPerson } from '../../../store/bills/billSelectors';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { QuestionSheet } from './QuestionSheet';

export function MergeFriendsSheet({
  canOpen,
}: {
  canOpen: boolean;
}): ReactNode {
  const { t } = useTranslation('account');
  const dispatch = useAppDispatch();
  const pair = useAppSelector(
    (state): DuplicateFriends | undefined => selectDuplicateFriends(state)[0],
  );
  const billCounts = useAppSelector(
    state => pair && selectBillCountsByPerson(state),
  );
  const people = pair ? [pair.friend, pair.duplicate] : [];
  return (
    <QuestionSheet
      questionId={canOpen && pair ? people.map(({ id }) => id).join() : null}
      icon={UsersRound}
      title={t('merge.title', { name: pair?.friend.name })}
      message={t('merge.message')}
      acceptLabel={t('merge.accept')}
      declineLabel={t('merge.decline')}
      onAnswer={async isAccepted => {
        if (pair) {
          await dispatch(
            isAccepted ? mergeFriends(pair) : dismissFriendMerge(pair),
          );
        }
      }}
    >
      <InsetPanel>
        {people.map(person => (
          <Row key={person.id} gap="md">
            <Avatar person={person} size={32} />
            <Text variant="bodyStrong" style={styles.name}>
              {person.name}
            </Text>
            <Text variant="caption" color="onSurfaceVariant">
              {t('merge.billCount', { count: billCounts?.get(person.id) ?? 0 })}
            </Text>
          </Row>
        ))}
      </InsetPanel>
    </QuestionSheet>
  );
}

const styles = StyleSheet.create({ name: { flex: 1 } });
