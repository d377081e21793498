import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useServices } from '../../context/ServicesContext';
import { usePersonalAlertGate } from '../../hooks/usePersonalAlertGate';
import { useSaveEdit } from '../../hooks/useSaveEdit';
import { type Diet, DIETS, type MemberProfile } from '../../types/profile.type';
import Card from '../Card';
import type { IconName } from '../Icon';
import SwitchRow from '../SwitchRow';
import PremiumTag from './PremiumTag';

const DIET_ICONS: Record<Diet, IconName> = {
  vegan: 'leaf',
  vegetarian: 'nutrition',
  keto: 'flame',
  palm_free: 'earth',
};

interface Props {
  member: MemberProfile;
}

export default function DietsCard({ member }: Props): ReactNode {
  const { t } = useTranslation();
  const { profile } = useServices();
  const saveEdit = useSaveEdit();
  const runWithPremium = usePersonalAlertGate('diets');

  function changeDiet(diet: Diet, isOn: boolean): void {
    const saveDiet = () =>
      void saveEdit(profile.setDiet(member.id, diet, isOn));
    if (isOn) runWithPremium(saveDiet);
    else saveDiet();
  }

  return (
    <Card title={t('profile.diets')} accessory={<PremiumTag />}>
      <View>
        {DIETS.map(diet => (
          <SwitchRow
            key={diet}
            icon={DIET_ICONS[diet]}
            label={t(`diet.${diet}`)}
            isOn={member.diets.includes(diet)}
            onChange={isOn => changeDiet(diet, isOn)}
          />
        ))}
      </View>
    </Card>
  );
}
