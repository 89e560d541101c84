import { EMPTY_FIREBALL_SOLUTION } from '@nightdome/contracts';
import { fireEvent, screen } from '@testing-library/react-native';
import { FakeMapView } from '../../../../../../test/fakes/FakeMapView.tsx';
import { renderWithProviders } from '../../../__tests__/render.tsx';
import { FireballMapCard } from '../FireballMapCard.tsx';

const fireball = {
  ...EMPTY_FIREBALL_SOLUTION,
  track: [
    { lat: 48, lon: 15, heightKm: 85 },
    { lat: 48, lon: 16, heightKm: 25 },
  ],
  fallArea: {
    type: 'Polygon',
    coordinates: [
      [
        [16, 47.9],
        [16.3, 48],
        [16, 48.1],
        [16, 47.9],
      ],
    ],
  },
  fallLine: [{ lat: 48, lon: 16.1, massKg: 0.1 }],
  contributors: [{ camera: { name: 'Garden', lat: 48.2, lon: 16.4 } }, { camera: null }],
};

it('maps the track, the fall area and only identified cameras, and the stones on request', async () => {
  renderWithProviders(<FireballMapCard fireball={fireball} />, {
    platform: { MapView: FakeMapView },
  });
  fireEvent(await screen.findByTestId('map-container'), 'layout', {
    nativeEvent: { layout: { width: 340, height: 320 } },
  });
  const listDrawnItems = () =>
    screen.getAllByText(/^(track|area|\w+: .*)$/).map(({ props }) => props.children);
  expect(listDrawnItems()).toEqual([
    'track',
    'area',
    'trackStart: Start',
    'trackEnd: End',
    'camera: Garden',
  ]);

  fireEvent.press(screen.getByRole('radio', { name: 'Fall area' }));
  expect(listDrawnItems()).toContain('impact: 100 g');
});
