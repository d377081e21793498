import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import Card from '../components/Card';
import ConfirmDialog from '../components/ConfirmDialog';
import IconButton from '../components/IconButton';
import ListRow from '../components/ListRow';
import AlertSettings from '../components/Profile/AlertSettings';
import MemberNameDialog from '../components/Profile/MemberNameDialog';
import Screen from '../components/Screen';
import ScreenHeader from '../components/ScreenHeader';
import { useServices } from '../context/ServicesContext';
import { useCloseWhenMissing } from '../hooks/useCloseWhenMissing';
import { useHousehold } from '../hooks/useHousehold';
import { useSaveEdit } from '../hooks/useSaveEdit';
import type { ProfileRoutes } from '../types/navigation.type';

export default function Member({
  navigation,
  route,
}: NativeStackScreenProps<ProfileRoutes, 'Member'>): ReactNode {
  const { t } = useTranslation();
  const { profile } = useServices();
  const saveEdit = useSaveEdit();
  const { memberId } = route.params;
  const member = useHousehold().find(({ id }) => id === memberId);
  const [dialog, setDialog] = useState<'rename' | 'remove' | null>(null);
  useCloseWhenMissing(!member);
  if (!member?.name) return <Screen />;

  const closeDialog = () => setDialog(null);

  function removeMember(): void {
    closeDialog();
    void saveEdit(profile.removeMember(memberId));
  }

  const renameButton = (
    <IconButton
      icon="create-outline"
      label={t('common.rename')}
      onPress={() => setDialog('rename')}
    />
  );
  return (
    <Screen
      header={
        <ScreenHeader
          title={member.name}
          onBack={navigation.goBack}
          action={renameButton}
        />
      }
    >
      <AlertSettings member={member} />
      <Card>
        <ListRow
          icon="person-remove"
          tone="danger"
          title={t('household.remove')}
          onPress={() => setDialog('remove')}
        />
      </Card>
      {dialog === 'rename' && (
        <MemberNameDialog
          member={member}
          saveName={name => profile.renameMember(memberId, name)}
          onClose={closeDialog}
        />
      )}
      {dialog === 'remove' && (
        <ConfirmDialog
          title={t('household.removeQuestion', { name: member.name })}
          message={t('household.removeMessage')}
          confirmLabel={t('common.remove')}
          onConfirm={removeMember}
          onClose={closeDialog}
        />
      )}
    </Screen>
  );
}
