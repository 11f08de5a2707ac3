import { i18n, type Language } from '@/config/i18n';
import { getConditionShortName } from '@/features/catalog';
import type { Item, MoveInState } from '@/services/database';
import { joinDetails } from '@/utils/format';

import { describeItem, type ItemState } from '../../domain/itemDescription';

export function getItemTitle({ name, quantity }: Item): string {
  return quantity > 1 ? `${name} × ${quantity}` : name;
}

export function describeCondition(state: ItemState, language: Language): string {
  return state.condition
    ? getConditionShortName(state.condition, language)
    : i18n.t('inspection.item.notRecorded');
}

/** `Bon · × 2 · Parquet`. */
export function describeItemState(state: ItemState, language: Language): string {
  return joinDetails(
    describeCondition(state, language),
    state.quantity > 1 && `× ${state.quantity}`,
    describeItem(state, language),
  );
}

export function describeMoveInState(moveIn: MoveInState, language: Language): string {
  return i18n.t('inspection.moveIn.before', { text: describeItemState(moveIn, language) });
}
