import { render } from '@testing-library/react-native';
import { RouteCanvas } from '@platform/RouteCanvas';
import '@i18n';

jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  Marker: 'Marker',
  Overlay: 'Overlay',
  Polygon: 'Polygon',
  Polyline: 'Polyline',
  PROVIDER_GOOGLE: 'google',
}));

const stops = [
  { id: 'KDEN', lat: 39.86, lon: -104.67 },
  { id: 'KCOS', lat: 38.81, lon: -104.7 },
];
const polygon = [
  [39.2, -104.8],
  [39.4, -104.8],
  [39.4, -104.6],
];

test('the phone map gets the route, the TFRs and each tile by its north-east and south-west corners', () => {
  const { UNSAFE_getByType: one, UNSAFE_getAllByType: all } = render(
    <RouteCanvas
      label="Map"
      box={{ left: 0.2, right: 0.22, top: 0.37, bottom: 0.39 }}
      path={stops}
      stops={stops}
      areas={[{ key: '7/1', shape: { polygon }, tone: 'red', solid: true }]}
      dots={[]}
      frame={{ at: 0, tiles: [{ tile: { z: 2, x: 0, y: 1 }, uri: 'data:image/png;base64,' }] }}
    />
  );
  expect(one('MapView').props.provider).toBe('google');
  const [, tfrEdge, route] = all('Polyline');
  expect(tfrEdge.props.coordinates).toHaveLength(polygon.length + 1);
  expect(route.props.coordinates[1]).toEqual({ latitude: 38.81, longitude: -104.7 });
  expect(one('Polygon').props.coordinates[0]).toEqual({ latitude: 39.2, longitude: -104.8 });
  expect(one('Overlay').props.bounds).toEqual([
    [expect.closeTo(66.51), -90],
    [0, -180],
  ]);
});
