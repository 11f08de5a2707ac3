import { MissingRecordScreen } from '@/components/ui';
import { useRecord } from '@/hooks';
import type { ScreenProps } from '@/services/navigation';

import { PropertyDetail } from '../components/PropertyDetail';

export function PropertyDetailScreen({ route }: ScreenProps<'PropertyDetail'>) {
  const property = useRecord('property', route.params.propertyId);
  if (!property) return <MissingRecordScreen record={property} />;
  return <PropertyDetail variant="screen" property={property} />;
}
