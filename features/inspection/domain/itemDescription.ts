import type { Language } from '@/config/i18n';
import { getDefectName, getMaterialName } from '@/features/catalog';
import documentLabels from '@/services/api/generated/documentLabels.json';
import type { MoveInState } from '@/services/database';
import { joinDetails } from '@/utils/format';

/** The fields that an item shares with its move-in state. */
export type ItemState = Omit<MoveInState, 'mediaIds'>;

function joinNames(names: string[]): string {
  // Acronyms such as PVC keep their case.
  const toLowerInitial = (name: string) =>
    /^\p{Lu}{2}/u.test(name) ? name : name.charAt(0).toLowerCase() + name.slice(1);
  return names.map((name, index) => (index === 0 ? name : toLowerInitial(name))).join(', ');
}

/** Materials, working order and cleanliness: `PVC, double vitrage · Fonctionne`. */
export function describeItemDetails(state: ItemState, language: Language): string {
  const labels = documentLabels[language];
  return joinDetails(
    joinNames(state.materials.map((key) => getMaterialName(key, language))),
    state.workingOrder && labels.workingOrder[state.workingOrder],
    state.cleanliness && labels.cleanliness[state.cleanliness],
  );
}

export function describeItemDefects(state: ItemState, language: Language): string {
  return joinNames(state.defects.map((key) => getDefectName(key, language)));
}

/** Details, defects and free text. Excludes the condition and the quantity. */
export function describeItem(state: ItemState, language: Language): string {
  return joinDetails(
    describeItemDetails(state, language),
    describeItemDefects(state, language),
    state.description.trim(),
  );
}

export function isItemDefective(state: ItemState): boolean {
  return (
    state.condition === 'poor' ||
    state.condition === 'broken' ||
    state.defects.length > 0 ||
    state.workingOrder === 'not_working'
  );
}
