import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext';
import { MAX_MEMBERS } from '../../helpers/validation.helper';
import { useHousehold } from '../../hooks/useHousehold';
import type { MemberProfile } from '../../types/profile.type';
import AppText from '../AppText';
import Card from '../Card';
import ListRow from '../ListRow';
import MemberNameDialog from './MemberNameDialog';

interface Props {
  onOpenMember(memberId: string): void;
}

export default function HouseholdCard({ onOpenMember }: Props): ReactNode {
  const { t } = useTranslation();
  const { profile } = useServices();
  const [, ...members] = useHousehold();
  const [isAdding, setIsAdding] = useState(false);

  function describeAlerts({
    allergens,
    diets,
    avoidTerms,
  }: MemberProfile): string {
    const names = [
      ...allergens.map(allergen => t(`allergen.${allergen}`)),
      ...diets.map(diet => t(`diet.${diet}`)),
      ...avoidTerms,
    ];
    return names.length > 0 ? names.join(', ') : t('household.noAlerts');
  }

  return (
    <Card title={t('household.title')}>
      <AppText isSecondary>
        {t('household.explanation', { limit: MAX_MEMBERS })}
      </AppText>
      {members.map(member => (
        <ListRow
          key={member.id}
          icon="person"
          title={member.name ?? ''}
          detail={describeAlerts(member)}
          onPress={() => onOpenMember(member.id)}
        />
      ))}
      {members.length < MAX_MEMBERS && (
        <ListRow
          icon="person-add"
          title={t('household.add')}
          onPress={() => setIsAdding(true)}
        />
      )}
      {isAdding && (
        <MemberNameDialog
          saveName={async name => onOpenMember(await profile.addMember(name))}
          onClose={() => setIsAdding(false)}
        />
      )}
    </Card>
  );
}
