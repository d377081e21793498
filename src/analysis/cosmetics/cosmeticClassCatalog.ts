import { cosmeticData } from '../../data/cosmetics';
import type { CosmeticClass } from '../../types/cosmetic.type';
import type { LocalizedText } from '../../types/locale.type';

export interface CosmeticClassInfo {
  name: LocalizedText;
  explanation: LocalizedText;
}

export function getCosmeticClassInfo(
  cosmeticClass: CosmeticClass,
): CosmeticClassInfo {
  return cosmeticData.classes[cosmeticClass];
}
