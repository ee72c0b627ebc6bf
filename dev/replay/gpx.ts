import { XMLParser } from 'fast-xml-parser';

import { invalid } from '../../backend/core/errors';
import type { TextRow } from './cells';

const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
  parseTagValue: false,
  processEntities: false,
});

/** Every element or attribute of this name, at any depth: loggers nest theirs in extensions. */
function findAll(node: unknown, name: RegExp): unknown[] {
  if (typeof node !== 'object' || node === null) return [];
  return Object.entries(node).flatMap(([key, value]) =>
    name.test(key) ? value : findAll(value, name),
  );
}

function pointRow(point: unknown, index: number): TextRow {
  const text = (name: RegExp) => findAll(point, name).find((value) => typeof value === 'string');
  return {
    label: `Point ${index + 1}`,
    cells: {
      time: text(/^time$/),
      lat: text(/^lat$/),
      lng: text(/^lon$/),
      speed_mps: text(/^speed$/i),
      heading: text(/^(course|bearing|heading)$/i),
      accuracy_m: text(/^(accuracy(_horizontal)?|hacc)$/i),
    },
  };
}

export function gpxRows(text: string): TextRow[] {
  let document: unknown;
  try {
    document = parser.parse(text);
  } catch (error) {
    throw invalid(`This is not valid GPX. ${(error as Error).message}`);
  }
  const points = [/^trkpt$/, /^rtept$/, /^wpt$/]
    .map((name) => findAll(document, name))
    .find(({ length }) => length > 0);
  if (!points) throw invalid('This XML has no GPX track points. Give a GPX or CSV file.');
  return points.map(pointRow);
}
