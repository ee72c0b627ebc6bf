import { onGoogleRoadMap } from '../../domain/map/chinaOffset';
import { distanceM, regionAround, unwrapLongitudes } from '../../domain/position/geometry';

describe('the date line', () => {
  const west = { lat: -16.8, lng: 179.99 };
  const east = { lat: -16.8, lng: -179.99 };

  test('179.99 to -179.99 is about 2 km', () => {
    expect(distanceM(west, east)).toBeCloseTo(2131, -1);
  });

  test('bounds take the short way', () => {
    const region = regionAround([west, east, { lat: -16.9, lng: -179.97 }]);
    expect(region).toEqual({
      centre: { lat: expect.closeTo(-16.85, 6), lng: expect.closeTo(-179.99, 6) },
      latSpan: expect.closeTo(0.1, 6),
      lngSpan: expect.closeTo(0.04, 6),
    });
  });

  test('a line takes the short way', () => {
    const longitudes = unwrapLongitudes([west, east], 179).map(({ lng }) => lng);
    expect(longitudes).toEqual([179.99, expect.closeTo(180.01, 6)]);
  });
});

test('bounds cross Greenwich and the equator, and nothing has no bounds', () => {
  const corners = [
    { lat: -1, lng: -2 },
    { lat: 3, lng: 4 },
  ];
  expect(regionAround(corners)).toEqual({ centre: { lat: 1, lng: 1 }, latSpan: 4, lngSpan: 6 });
  expect(regionAround([])).toBeNull();
});

test('short distances are not rounded away', () => {
  expect(distanceM({ lat: 0, lng: 10 }, { lat: 0.000003, lng: 10 })).toBeCloseTo(0.334, 3);
});

describe("Google's road map", () => {
  test.each([
    ['Wuhan', 30.5928, 114.3055],
    ['Beijing', 39.9042, 116.4074],
    ['Shanghai', 31.2304, 121.4737],
    ['Shenzhen', 22.5431, 114.0579],
    ['Zhuhai', 22.271, 113.5767],
    ['Xiamen', 24.4798, 118.0894],
    ['Sanya', 18.2528, 109.5119],
    ['Kunming', 25.0389, 102.7183],
    ['Lhasa', 29.652, 91.1721],
    ['Kashgar', 39.4704, 75.9898],
    ['Harbin', 45.8038, 126.535],
    ['Dandong', 40.1292, 124.3854],
    ['Fuyuan', 48.36, 134.29],
    ['Manzhouli', 49.6, 117.38],
    ['Heihe', 50.245, 127.49],
    ['Ruili', 24.01, 97.85],
  ])('shifts %s', (_, lat, lng) => {
    const shiftM = distanceM({ lat, lng }, onGoogleRoadMap({ lat, lng }));
    expect(shiftM).toBeGreaterThan(100);
    expect(shiftM).toBeLessThan(700);
  });

  test.each([
    ['Hong Kong', 22.3193, 114.1694],
    ['Sheung Shui', 22.501, 114.128],
    ['Macau', 22.1987, 113.5439],
    ['Taipei', 25.033, 121.5654],
    ['Kinmen', 24.4326, 118.3171],
    ['Seoul', 37.5665, 126.978],
    ['Fukuoka', 33.5904, 130.4017],
    ['Vladivostok', 43.1155, 131.8855],
    ['Khabarovsk', 48.4802, 135.0719],
    ['Blagoveshchensk', 50.27, 127.54],
    ['Zabaykalsk', 49.65, 117.33],
    ['Kraskino', 42.71, 130.78],
    ['Musan', 42.22, 129.21],
    ['Lào Cai', 22.48, 103.97],
    ['Ulaanbaatar', 47.8864, 106.9057],
    ['Almaty', 43.222, 76.8512],
    ['Delhi', 28.6139, 77.209],
    ['Kathmandu', 27.7172, 85.324],
    ['Bangkok', 13.7563, 100.5018],
    ['Hanoi', 21.0278, 105.8342],
    ['Singapore', 1.3521, 103.8198],
    ['Leeds', 53.7825, -1.516],
  ])('leaves %s alone', (_, lat, lng) => {
    expect(onGoogleRoadMap({ lat, lng })).toEqual({ lat, lng });
  });
});
