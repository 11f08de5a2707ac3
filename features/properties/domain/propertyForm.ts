import { object, string } from 'yup';

import type { Language } from '@/config/i18n';
import type { EntityFields, Property } from '@/services/database';
import { formatEditableNumber } from '@/utils/format';
import { parseDecimal } from '@/utils/parseDecimal';
import { cleanOptionalText, cleanText } from '@/utils/text';

export function createPropertyFormValues(property: Partial<Property>, language: Language) {
  return {
    addressLine1: property.addressLine1 ?? '',
    addressLine2: property.addressLine2 ?? '',
    postcode: property.postcode ?? '',
    city: property.city ?? '',
    type: property.type ?? 'flat',
    surfaceM2: formatEditableNumber(property.surfaceM2 ?? null, language),
    roomCount: property.roomCount?.toString() ?? '',
    isFurnished: property.isFurnished ?? false,
    floorNumber: property.floorNumber ?? '',
    doorNumber: property.doorNumber ?? '',
    heatingMode: property.heatingMode ?? null,
    heatingEnergy: property.heatingEnergy ?? null,
    hotWaterMode: property.hotWaterMode ?? null,
    hotWaterEnergy: property.hotWaterEnergy ?? null,
    notes: property.notes ?? '',
  };
}

export type PropertyFormValues = ReturnType<typeof createPropertyFormValues>;

function cleanPostcode(text: string): string {
  return text.replace(/\s/g, '');
}

/** Accepts a typed unit: `45,5 m²`. */
function parseSurface(text: string, language: Language) {
  return parseDecimal(text.replace(/m\s*[²2]?\s*$/i, ''), language);
}

/** Accepts the trade's notations: `3`, `T3`, `F3`, `3 pièces`, `studio`. */
function parseRoomCount(text: string): number | null {
  if (/^\s*studio\s*$/i.test(text)) return 1;
  const digits = /^\s*[tf]?\s*([1-9]\d?)\s*(?:bis|p|pi[eè]ces?|rooms?)?\s*$/i.exec(text)?.[1];
  return digits ? Number(digits) : null;
}

export function createPropertySchema(language: Language) {
  return object({
    addressLine1: string().trim().required('common.validation.required'),
    city: string().trim().required('common.validation.required'),
    postcode: string().test('postcode', 'properties.validation.postcode', (text = '') =>
      /^\d{5}$/.test(cleanPostcode(text)),
    ),
    surfaceM2: string().test('surface', (text = '', { createError }) => {
      const surface = parseSurface(text, language);
      if (surface.type === 'empty' || (surface.type === 'number' && surface.value > 0)) return true;
      const isAmbiguous = surface.type === 'ambiguous';
      return createError({
        message: isAmbiguous
          ? 'common.validation.ambiguousNumber'
          : 'properties.validation.surface',
      });
    }),
    roomCount: string().test(
      'roomCount',
      'properties.validation.roomCount',
      (text = '') => text.trim() === '' || parseRoomCount(text) !== null,
    ),
  });
}

export function convertToPropertyFields(
  values: PropertyFormValues,
  language: Language,
): EntityFields<'property'> {
  const surface = parseSurface(values.surfaceM2, language);
  return {
    ...values,
    addressLine1: cleanText(values.addressLine1),
    addressLine2: cleanOptionalText(values.addressLine2),
    postcode: cleanPostcode(values.postcode),
    city: cleanText(values.city),
    surfaceM2: surface.type === 'number' ? surface.value : null,
    roomCount: parseRoomCount(values.roomCount),
    floorNumber: cleanOptionalText(values.floorNumber),
    doorNumber: cleanOptionalText(values.doorNumber),
    notes: cleanOptionalText(values.notes),
  };
}
