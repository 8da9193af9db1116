import type { MapStyleElement } from 'react-native-maps';
import type { BaseMapColors } from '@/services/mapView';

/** Resembles a nautical chart: flat land, faint roads, named waters and no businesses. */
export function createMapStyle(palette: BaseMapColors): MapStyleElement[] {
  const hidden = [{ visibility: 'off' }];
  const createColorRule = (featureType: string, elementType: string, color: string) => ({
    featureType,
    elementType,
    stylers: [{ color }],
  });

  return [
    createColorRule('all', 'geometry', palette.land),
    createColorRule('all', 'labels.text.fill', palette.label),
    createColorRule('all', 'labels.text.stroke', palette.land),
    createColorRule('administrative', 'geometry.stroke', palette.border),
    createColorRule('road', 'geometry', palette.road),
    createColorRule('water', 'geometry', palette.water),
    createColorRule('water', 'labels.text.fill', palette.waterLabel),
    createColorRule('water', 'labels.text.stroke', palette.water),
    { featureType: 'all', elementType: 'labels.icon', stylers: hidden },
    { featureType: 'poi', stylers: hidden },
    { featureType: 'transit', stylers: hidden },
    { featureType: 'administrative.land_parcel', stylers: hidden },
  ];
}
