import type { IconName } from '@/components/ui';

const roomIcons: Record<string, IconName> = {
  entrance: 'enter-outline',
  living_room: 'tv-outline',
  dining_room: 'wine-outline',
  kitchen: 'restaurant-outline',
  bedroom: 'bed-outline',
  bathroom: 'water-outline',
  shower_room: 'rainy-outline',
  toilet: 'body-outline',
  office: 'desktop-outline',
  corridor: 'footsteps-outline',
  dressing_room: 'shirt-outline',
  laundry: 'basket-outline',
  staircase: 'trending-up-outline',
  balcony: 'partly-sunny-outline',
  terrace: 'sunny-outline',
  garden: 'leaf-outline',
  cellar: 'archive-outline',
  garage: 'car-outline',
  parking: 'car-sport-outline',
  attic: 'triangle-outline',
};

export function getRoomIcon(roomType: string): IconName {
  return roomIcons[roomType] ?? 'cube-outline';
}
