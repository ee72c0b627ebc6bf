import request from 'supertest';

import { createCompany } from '../support/company';
import { depotForTests } from './depot';

const { backend, startDriving } = depotForTests();

/** Stands for a minute, crosses the date line with one jump, and is seen once more after a gap. */
async function download(format: string) {
  const company = await createCompany(backend());
  const vehicle = await company.addVehicle({ registration: '<A&B> &copy; \u0007' });
  const { at, fix, send, sessionId } = await startDriving({ company, vehicle, secondsAgo: 900 });
  const places = { 0: 179.999, 60: 179.999, 75: -179.999, 90: -179, 105: -179.997, 600: -179.99 };
  await send(
    Object.entries(places).map(([second, lng]) => fix(Number(second), { lat: 1e-7, lng })),
  );
  const answer = await request(backend().url)
    .get(`/v1/office/sessions/${sessionId}/track?format=${format}`)
    .auth(company.officeKey, { type: 'bearer' })
    .buffer();
  return { at, answer };
}

test('GPX has a segment for each stretch, a waypoint for each stop, and names as text', async () => {
  const { at, answer } = await download('GPX');
  const point = (second: number, lon: string) =>
    `<trkpt lat="0.0000001" lon="${lon}0000"><time>${at(second)}</time></trkpt>`;
  expect(answer.type).toBe('application/gpx+xml');
  expect(answer.headers['content-disposition']).toMatch(/^attachment.*\.gpx"?$/);
  expect(answer.text).toBe(
    [
      '<?xml version="1.0" encoding="UTF-8"?>',
      '<gpx xmlns="http://www.topografix.com/GPX/1/1" version="1.1" creator="Binnacle">',
      `<wpt lat="0.0000001" lon="179.9990000"><time>${at(0)}</time>`,
      `<name>Stop</name><desc>Until ${at(60)}</desc></wpt>`,
      '<trk><name>&lt;A&amp;B&gt; &amp;copy; , Driver One</name><trkseg>',
      point(0, '179.999'),
      point(60, '179.999'),
      point(75, '-179.999'),
      point(105, '-179.997'),
      `</trkseg><trkseg>${point(600, '-179.990')}</trkseg></trk></gpx>`,
    ].join(''),
  );
});

test('GeoJSON cuts its line at the date line and at gaps', async () => {
  const { at, answer } = await download('geojson');
  const along = (...longitudes: number[]) => longitudes.map((lng) => [lng, 1e-7]);
  const coordinates = [along(179.999, 179.999, 180), along(-180, -179.999, -179.997)];
  expect(answer.type).toBe('application/geo+json');
  expect(JSON.parse(answer.text)).toMatchObject({
    type: 'FeatureCollection',
    distanceM: 1225,
    gaps: [{ start: at(105), end: at(600) }],
    features: [
      {
        geometry: { type: 'MultiLineString', coordinates },
        properties: { kind: 'track', start: at(0), end: at(105) },
      },
      { geometry: { type: 'Point', coordinates: [-179.99, 1e-7] } },
      { geometry: { type: 'Point' }, properties: { kind: 'stop', start: at(0), end: at(60) } },
    ],
  });
});

test('a very long line is one GPX segment, and GeoJSON features that meet', async () => {
  const { company, sessionId, fix, sendAll } = await startDriving({ secondsAgo: 12_000 });
  await sendAll(Array.from({ length: 12_000 }, (_, second) => fix(second)));
  const as = (format: string) =>
    company.office.get<any>(`/sessions/${sessionId}/track`, { format });
  const gpx = await as('gpx');
  expect([gpx.match(/<trkseg>/g).length, gpx.match(/<trkpt /g).length]).toEqual([1, 12_000]);
  const [first, second] = (await as('geojson')).features.map(
    ({ geometry }) => geometry.coordinates,
  );
  expect([first.length + second.length, first.at(-1)]).toEqual([12_001, second[0]]);
});

test('an unknown format is refused with the known ones', async () => {
  const { answer } = await download('kml');
  expect([answer.status, answer.body.error.message]).toEqual([
    400,
    expect.stringContaining('geojson'),
  ]);
});
