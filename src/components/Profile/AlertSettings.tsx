import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useTier } from '../../hooks/useTier';
import type { MemberProfile } from '../../types/profile.type';
import Banner from '../Banner';
import Card from '../Card';
import AllergenChecklist from './AllergenChecklist';
import AvoidTermsCard from './AvoidTermsCard';
import DietsCard from './DietsCard';

interface Props {
  member: MemberProfile;
}

export default function AlertSettings({ member }: Props): ReactNode {
  const { t } = useTranslation();
  const { hasPersonalAlerts } = useTier();
  const isPaused =
    !hasPersonalAlerts && member.diets.length + member.avoidTerms.length > 0;

  return (
    <>
      {isPaused && <Banner tone="caution" message={t('notes.alertsPaused')} />}
      <Card title={t('profile.allergens')}>
        <AllergenChecklist member={member} />
      </Card>
      <DietsCard member={member} />
      <AvoidTermsCard member={member} />
    </>
  );
}
