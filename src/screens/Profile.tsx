import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Card from '../components/Card';
import ListRow from '../components/ListRow';
import AccountCard from '../components/Profile/AccountCard';
import AlertSettings from '../components/Profile/AlertSettings';
import HouseholdCard from '../components/Profile/HouseholdCard';
import SubscriptionCard from '../components/Profile/SubscriptionCard';
import Screen from '../components/Screen';
import ScreenHeader from '../components/ScreenHeader';
import { useExport } from '../hooks/useExport';
import { useHousehold } from '../hooks/useHousehold';
import type { ProfileRoutes } from '../types/navigation.type';

export default function Profile({
  navigation,
}: NativeStackScreenProps<ProfileRoutes, 'Profile'>): ReactNode {
  const { t } = useTranslation();
  const [owner] = useHousehold();
  const { isExporting, exportCsv } = useExport();

  return (
    <Screen header={<ScreenHeader title={t('profile.title')} />}>
      <AlertSettings member={owner} />
      <HouseholdCard
        onOpenMember={memberId => navigation.navigate('Member', { memberId })}
      />
      <SubscriptionCard />
      <AccountCard />
      <Card>
        <ListRow
          icon="download"
          title={t('export.action')}
          detail={t('export.detail')}
          onPress={exportCsv}
          isDisabled={isExporting}
        />
        <ListRow
          icon="information-circle"
          title={t('about.title')}
          detail={t('about.detail')}
          onPress={() => navigation.navigate('About')}
        />
      </Card>
    </Screen>
  );
}
