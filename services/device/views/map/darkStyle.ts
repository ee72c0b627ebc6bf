import type { MapStyleElement } from 'react-native-maps';

const paint = (featureType: string, elementType: string, color: string): MapStyleElement => ({
  featureType,
  elementType,
  stylers: [{ color }],
});

/** Slate ground with roads that stand out, and no icons to be mistaken for task pins. */
export const DARK_STYLE: MapStyleElement[] = [
  paint('all', 'geometry', '#0f172a'),
  paint('all', 'labels.text.fill', '#94a3b8'),
  paint('all', 'labels.text.stroke', '#020617'),
  paint('administrative', 'geometry.stroke', '#475569'),
  paint('landscape.man_made', 'geometry.stroke', '#334155'),
  paint('road', 'geometry', '#334155'),
  paint('road', 'labels.text.fill', '#cbd5e1'),
  paint('road.highway', 'geometry', '#475569'),
  paint('transit.line', 'geometry', '#1e293b'),
  paint('water', 'geometry', '#082f49'),
  { featureType: 'poi', elementType: 'labels.icon', stylers: [{ visibility: 'off' }] },
  { featureType: 'transit', elementType: 'labels', stylers: [{ visibility: 'off' }] },
];
