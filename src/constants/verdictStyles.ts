import type { IoniconsIconName } from '@react-native-vector-icons/ionicons/static';
import type { AdditiveRisk } from '../types/additive.type';
import type { Light } from '../types/product.type';
import type { Tone } from './colors';

export const LIGHT_STYLES: Record<
  Light,
  { tone: Tone; icon: IoniconsIconName }
> = {
  green: { tone: 'success', icon: 'leaf' },
  orange: { tone: 'caution', icon: 'cog' },
  red: { tone: 'danger', icon: 'flask' },
  grey: { tone: 'neutral', icon: 'help-circle' },
};

export const COSMETIC_ICON: IoniconsIconName = 'water';

export const RISK_TONES: Record<AdditiveRisk, Tone> = {
  none: 'success',
  low: 'info',
  moderate: 'caution',
  high: 'danger',
  not_assessed: 'neutral',
};
