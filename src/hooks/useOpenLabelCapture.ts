import { useNavigation } from '@react-navigation/native';
import { usePaywall } from '../context/PaywallContext';
import type { RootNavigation, RootRoutes } from '../types/navigation.type';
import { useTier } from './useTier';

export function useOpenLabelCapture(): (
  params: RootRoutes['LabelCapture'],
) => void {
  const navigation = useNavigation<RootNavigation>();
  const { hasLabelAnalysis } = useTier();
  const { openPaywall } = usePaywall();

  return params => {
    const openCapture = () => navigation.navigate('LabelCapture', params);
    if (hasLabelAnalysis) openCapture();
    else openPaywall({ feature: 'labelPhoto', onUpgraded: openCapture });
  };
}
