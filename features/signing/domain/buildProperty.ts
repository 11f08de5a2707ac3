import { compact, omit, upperFirst } from 'es-toolkit';

import type { Language } from '@/config/i18n';
import type { Property } from '@/services/database';
import { formatNumber, joinDetails } from '@/utils/format';

import { getDocumentLabels, type SnapshotProperty } from './snapshot';

export function buildProperty(property: Property, language: Language): SnapshotProperty {
  const labels = getDocumentLabels(language);
  const describeSupply = (mode: Property['heatingMode'], energy: Property['heatingEnergy']) =>
    upperFirst(
      compact([mode && labels.supplyMode[mode], energy && labels.energy[energy]]).join(', '),
    );
  const typeText = labels.propertyType[property.type];
  const surfaceText = property.surfaceM2
    ? `${formatNumber(property.surfaceM2, language)}\u00a0m²`
    : '';
  const lettingText = property.isFurnished ? labels.value.furnished : labels.value.unfurnished;
  const facts = [
    { label: labels.fact.type, text: typeText },
    { label: labels.fact.surface, text: surfaceText },
    { label: labels.fact.roomCount, text: String(property.roomCount ?? '') },
    { label: labels.fact.letting, text: lettingText },
    { label: labels.fact.floorNumber, text: property.floorNumber ?? '' },
    { label: labels.fact.doorNumber, text: property.doorNumber ?? '' },
    {
      label: labels.fact.heating,
      text: describeSupply(property.heatingMode, property.heatingEnergy),
    },
    {
      label: labels.fact.hotWater,
      text: describeSupply(property.hotWaterMode, property.hotWaterEnergy),
    },
  ];
  return {
    // The notes are private to the team.
    ...omit(property, ['notes', 'version', 'deleted', 'deletionId', 'createdBy', 'updatedAt']),
    summaryText: joinDetails(typeText, surfaceText, lettingText),
    facts: facts.filter((fact) => fact.text !== ''),
  };
}
