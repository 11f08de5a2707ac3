import { array, object, string } from 'yup';

import type { EntityFields, RoomTemplate } from '@/services/database';
import { cleanText } from '@/utils/text';

export function createTemplateFormValues(template: Partial<RoomTemplate>) {
  return {
    name: template.name ?? '',
    roomType: template.roomType ?? 'other',
    defaultItems: template.defaultItems ?? [],
    /** Typed but not yet added. Saving adds it. */
    newItemName: '',
  };
}

export type TemplateFormValues = ReturnType<typeof createTemplateFormValues>;

export const templateSchema = object({
  name: string().trim().required('common.validation.required'),
  defaultItems: array().when('newItemName', ([newItemName], schema) =>
    newItemName?.trim() ? schema : schema.min(1, 'templates.validation.items'),
  ),
});

export function appendItemName(names: string[], name: string): string[] {
  return cleanText(name) === '' ? names : [...names, cleanText(name)];
}

export function convertToTemplateFields(values: TemplateFormValues): EntityFields<'room_template'> {
  return {
    name: cleanText(values.name),
    roomType: values.roomType,
    defaultItems: appendItemName(values.defaultItems, values.newItemName),
  };
}
