import { useState } from 'react';

import { ConditionBadge, ConditionPicker } from '@/features/catalog';
import type { Condition, Item } from '@/services/database';

import { getConditionValues } from '../../domain/itemChanges';
import { useItemEdits } from '../../hooks/useItemEdits';

/** Shows a tapped condition at once, until the stored item changes or the write fails. */
export function ItemConditionPicker({ item, isReadOnly }: { item: Item; isReadOnly: boolean }) {
  const { updateItem } = useItemEdits(item.roomId);
  const [pendingChoice, setPendingChoice] = useState<{ item: Item; condition: Condition }>();

  async function saveCondition(condition: Condition): Promise<void> {
    setPendingChoice({ item, condition });
    const { isSaved } = await updateItem(item.id, (storedItem) =>
      getConditionValues(storedItem, condition),
    );
    if (!isSaved) setPendingChoice(undefined);
  }

  if (isReadOnly) return item.condition && <ConditionBadge condition={item.condition} />;
  return (
    <ConditionPicker
      label={item.name}
      value={pendingChoice?.item === item ? pendingChoice.condition : item.condition}
      onChange={saveCondition}
    />
  );
}
