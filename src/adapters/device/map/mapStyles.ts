import type { MapStyleElement } from 'react-native-maps';
import type { MapViewProps } from '@/services/mapView';

type MapPalette = Record<'water' | 'land' | 'road' | 'border' | 'label' | 'waterLabel', string>;

export const MAP_PALETTES: Record<MapViewProps['themeMode'], MapPalette> = {
  day: {
    water: '#BFDDEE',
    land: '#F1E9D2',
    road: '#DDD2B4',
    border: '#B3A888',
    label: '#44545F',
    waterLabel: '#1D5478',
  },
  dusk: {
    water: '#0F2637',
    land: '#2A333A',
    road: '#3A454E',
    border: '#56646F',
    label: '#AEBDC8',
    waterLabel: '#84B4D8',
  },
  night: {
    water: '#050000',
    // Brown, because a dim red is also the low end of every night layer.
    land: '#33220A',
    road: '#45300F',
    border: '#634416',
    label: '#FF7A66',
    waterLabel: '#EE5D4B',
  },
};

/** Resembles a nautical chart: flat land, faint roads, named waters and no businesses. */
export function createMapStyle(palette: MapPalette): MapStyleElement[] {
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
