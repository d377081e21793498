import type { Additive } from '../../types/additive.type';
import type { NovaReason } from '../../types/evaluation.type';
import type { LocalizedText } from '../../types/locale.type';
import type { NovaGroup, Product } from '../../types/product.type';
import type { TextReading } from '../readText';
import {
  findMarkerMatches,
  getAdditiveGroup,
  NOVA_MARKERS,
} from './novaMarkers';

const MARKERS_BY_TAG = new Map(
  Object.values(NOVA_MARKERS).flatMap(marker =>
    marker.tags.map(tag => [tag, marker] as const),
  ),
);
const GENERIC_ADDITIVE_NAME: LocalizedText = { en: 'additive', es: 'aditivo' };

/** The class that the label gives the additive, or else its usual function. */
function getClassName(
  { code, functionName }: Additive,
  group: NovaGroup,
  { additives }: TextReading,
): LocalizedText {
  const additiveClass = additives.find(
    match => match.code === code,
  )?.additiveClass;
  const marker = additiveClass ? NOVA_MARKERS[additiveClass] : undefined;
  if (marker?.group === group) return marker.name;
  const { en, es } = functionName ?? GENERIC_ADDITIVE_NAME;
  return { en: en.toLowerCase(), es: es.toLowerCase() };
}

/** The ingredients that put a product in `group`: its additives by class, then the other markers. */
export function explainNovaGroup(
  group: NovaGroup,
  product: Product,
  reading: TextReading,
  additives: readonly Additive[],
): NovaReason[] {
  if (group < 3) return [];
  const reasons = new Map<string, NovaReason>();
  function addReason(name: LocalizedText): NovaReason {
    const reason = reasons.get(name.en) ?? { name, additiveCodes: [] };
    reasons.set(name.en, reason);
    return reason;
  }

  for (const additive of additives) {
    if (getAdditiveGroup(additive.code) !== group) continue;
    const reason = addReason(getClassName(additive, group, reading));
    reason.additiveCodes.push(additive.code);
  }
  const textMarkers = findMarkerMatches(reading.list).map(
    match => NOVA_MARKERS[match.value],
  );
  const tagMarkers = product.novaMarkerTags.map(tag => MARKERS_BY_TAG.get(tag));
  for (const marker of textMarkers.concat(tagMarkers)) {
    if (marker?.group === group) addReason(marker.name);
  }
  return Array.from(reasons.values());
}
