import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ListRow, SearchField, Typography } from '@/components/ui';
import { useSearchResults } from '@/hooks';

import type { RowDescription } from './DirectoryScreen';

const MAX_VISIBLE_COUNT = 20;

type Props<Row> = {
  searchLabel: string;
  createLabel: string;
  rows: Row[];
  getSearchText: (row: Row) => string;
  describeRow: (row: Row) => RowDescription;
  onPick: (row: Row) => void;
  /** Receives the search text, which usually starts the new record. */
  onCreate: (query: string) => void;
};

/** The content of a sheet that picks a record or starts a new one. */
export function SearchChoices<Row extends { id: string }>({
  searchLabel,
  createLabel,
  rows,
  getSearchText,
  describeRow,
  onPick,
  onCreate,
}: Props<Row>) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const results = useSearchResults(rows, query, getSearchText) ?? [];
  const hiddenCount = results.length - MAX_VISIBLE_COUNT;
  return (
    <>
      <SearchField label={searchLabel} value={query} onChangeText={setQuery} />
      <Button
        isCompact
        variant="outline"
        icon="add"
        label={createLabel}
        onPress={() => onCreate(query.trim())}
      />
      {results.slice(0, MAX_VISIBLE_COUNT).map((row) => (
        <ListRow key={row.id} {...describeRow(row)} onPress={() => onPick(row)} />
      ))}
      {hiddenCount > 0 && (
        <Typography variant="metadata" className="text-center">
          {t('common.moreResults', { count: hiddenCount })}
        </Typography>
      )}
    </>
  );
}
