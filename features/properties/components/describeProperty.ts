import type { RowDescription } from '@/components/DirectoryScreen';
import { i18n } from '@/config/i18n';
import type { Property } from '@/services/database';
import { formatNumber, joinDetails } from '@/utils/format';

export const propertyTypeIcons = {
  flat: 'business-outline',
  house: 'home-outline',
  other: 'cube-outline',
} as const;

export function describePropertySize({ roomCount, surfaceM2 }: Property): string {
  return joinDetails(
    roomCount !== null && i18n.t('reports.roomCount', { count: roomCount }),
    surfaceM2 !== null && i18n.t('properties.surface', { value: formatNumber(surfaceM2) }),
  );
}

export function describeProperty(property: Property): RowDescription {
  return {
    icon: propertyTypeIcons[property.type],
    title: property.addressLine1,
    subtitle: joinDetails(
      `${property.postcode} ${property.city}`,
      describePropertySize(property),
      property.doorNumber && i18n.t('properties.door', { number: property.doorNumber }),
    ),
  };
}
