import { useTranslation } from 'react-i18next';

import { Button, Sheet, TextField } from '@/components/ui';
import { classifyItemName, ConditionPicker } from '@/features/catalog';
import type {
  ImportProposal,
  ProposedItem,
  ProposedKey,
  ProposedMeter,
} from '@/services/database/schema/importing';

import { updateById, updateItems } from '../domain/proposal';
import { CountField, NameField, ReadingField } from './proposalFields';

type Props = {
  proposal: ImportProposal;
  /** A room, an item, a meter or a key of `proposal`. */
  editedId: string;
  onChange: (proposal: ImportProposal) => void;
  onClose: () => void;
};

/** Editing a row also includes it. */
export function ProposalSheet({ proposal, editedId, onChange, onClose }: Props) {
  const { t } = useTranslation();
  const { rooms, meters, keys } = proposal;
  const isEdited = ({ id }: { id: string }) => id === editedId;
  const room = rooms.find(isEdited);
  const item = rooms.flatMap(({ items }) => items).find(isEdited);
  const meter = meters.find(isEdited);
  const key = keys.find(isEdited);
  const include = <Values,>(values: Values) => ({ ...values, isIncluded: true });

  return (
    <Sheet isOpen title={t('importing.editor.title')} onClose={onClose}>
      {room && (
        <NameField
          label={t('importing.editor.roomName')}
          value={room.name}
          onChange={(name) =>
            onChange({ ...proposal, rooms: updateById(rooms, editedId, { name }) })
          }
        />
      )}
      {item && (
        <ItemFields
          row={item}
          onChange={(values) => onChange(updateItems(proposal, [editedId], include(values)))}
        />
      )}
      {meter && (
        <MeterFields
          row={meter}
          onChange={(values) =>
            onChange({ ...proposal, meters: updateById(meters, editedId, include(values)) })
          }
        />
      )}
      {key && (
        <KeyFields
          row={key}
          onChange={(values) =>
            onChange({ ...proposal, keys: updateById(keys, editedId, include(values)) })
          }
        />
      )}
      <Button label={t('common.done')} onPress={onClose} />
    </Sheet>
  );
}

type FieldsProps<Row> = { row: Row; onChange: (values: Partial<Row>) => void };

function ItemFields({ row, onChange }: FieldsProps<ProposedItem>) {
  const { t } = useTranslation();
  return (
    <>
      <NameField
        label={t('importing.editor.name')}
        value={row.name}
        onChange={(name) => onChange(classifyItemName(name))}
      />
      <CountField
        label={t('importing.editor.quantity')}
        value={row.quantity}
        onChange={(quantity) => onChange({ quantity })}
      />
      <ConditionPicker
        label={t('importing.editor.condition')}
        value={row.condition}
        onChange={(condition) => onChange({ condition })}
      />
      <TextField
        multiline
        label={t('importing.editor.description')}
        defaultValue={row.description}
        onChangeText={(text) => onChange({ description: text.trim() })}
      />
    </>
  );
}

function MeterFields({ row, onChange }: FieldsProps<ProposedMeter>) {
  const { t } = useTranslation();
  const isElectricity = row.kind === 'electricity';
  return (
    <>
      <ReadingField
        label={t(isElectricity ? 'importing.editor.peakReading' : 'importing.editor.reading')}
        value={row.value}
        onChange={(value) => onChange({ value })}
      />
      {isElectricity && (
        <ReadingField
          label={t('importing.editor.offPeakReading')}
          value={row.offPeakValue}
          onChange={(offPeakValue) => onChange({ offPeakValue })}
        />
      )}
      <TextField
        label={t('importing.editor.meterNumber')}
        defaultValue={row.meterNumber}
        onChangeText={(text) => onChange({ meterNumber: text.trim() })}
      />
    </>
  );
}

function KeyFields({ row, onChange }: FieldsProps<ProposedKey>) {
  const { t } = useTranslation();
  return (
    <>
      <NameField
        label={t('importing.editor.name')}
        value={row.label}
        onChange={(label) => onChange({ label })}
      />
      <CountField
        label={t('importing.editor.quantity')}
        value={row.count}
        onChange={(count) => onChange({ count })}
      />
      <TextField
        label={t('importing.editor.purpose')}
        defaultValue={row.purpose}
        onChangeText={(text) => onChange({ purpose: text.trim() })}
      />
    </>
  );
}
