import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { version } from '../../package.json';
import AppText from '../components/AppText';
import Card from '../components/Card';
import DisclaimerCard from '../components/DisclaimerCard';
import ExternalLink from '../components/ExternalLink';
import Logo from '../components/Logo';
import Row from '../components/Row';
import Screen from '../components/Screen';
import ScreenHeader from '../components/ScreenHeader';
import { PROVIDER_ENDPOINTS } from '../config/providerEndpoints';
import type { ProfileRoutes } from '../types/navigation.type';

const PRIVACY_TOPICS = [
  'phone',
  'databases',
  'account',
  'photos',
  'tracking',
] as const;

const SOURCE_LINKS = [
  { label: 'Open Food Facts', url: PROVIDER_ENDPOINTS.foodDatabaseUrl },
  { label: 'Open Beauty Facts', url: PROVIDER_ENDPOINTS.cosmeticsDatabaseUrl },
  {
    label: 'Open Database License 1.0',
    url: 'https://opendatacommons.org/licenses/odbl/1-0/',
  },
];

export default function About({
  navigation,
}: NativeStackScreenProps<ProfileRoutes, 'About'>): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen
      header={
        <ScreenHeader title={t('about.title')} onBack={navigation.goBack} />
      }
    >
      <Row isWrapping>
        <Logo size={56} />
        <View>
          <AppText variant="heading">{t('common.appName')}</AppText>
          <AppText isSecondary>{t('about.version', { version })}</AppText>
        </View>
      </Row>
      <DisclaimerCard title={t('about.disclaimer')} />
      <Card title={t('about.privacy.title')}>
        {PRIVACY_TOPICS.map(topic => (
          <AppText key={topic}>{t(`about.privacy.${topic}`)}</AppText>
        ))}
      </Card>
      <Card title={t('about.credits.title')}>
        <AppText>{t('about.credits.products')}</AppText>
        <AppText>{t('about.credits.reference')}</AppText>
        <View>
          {SOURCE_LINKS.map(link => (
            <ExternalLink key={link.url} {...link} />
          ))}
        </View>
      </Card>
      <Card title={t('about.licences.title')}>
        <AppText>{t('about.licences.text')}</AppText>
      </Card>
    </Screen>
  );
}
