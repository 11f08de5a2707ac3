import { i18n, type Language } from '@/config/i18n';
import { getConditionShortName } from '@/features/catalog';
import type { Item, MoveInState } from '@/services/database';
import { joinDetails } from '@/utils/format';

import { describeItem, type ItemState } from '../../domain/itemDescription';

export function appendQuantity(text: string, quantity: number): string {
  return quantity > 1 ? `${text} × ${quantity}` : text;
}

export function getItemTitle({ name, quantity }: Item): string {
  return appendQuantity(name, quantity);
}

export function describeCondition(state: ItemState, language: Language): string {
  return state.condition
    ? getConditionShortName(state.condition, language)
    : i18n.t('inspection.item.notRecorded');
}

/** `Bon × 2 · Parquet`. */
export function describeItemState(state: ItemState, language: Language): string {
  const condition = appendQuantity(describeCondition(state, language), state.quantity);
  return joinDetails(condition, describeItem(state, language));
}

export function describeMoveInState(moveIn: MoveInState, language: Language): string {
  return i18n.t('inspection.moveIn.before', { text: describeItemState(moveIn, language) });
}
