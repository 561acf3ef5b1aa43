import { fireEvent, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { renderWithProviders } from '../../../tests/renderScreen';
import { map } from './map';

const mockCamera = { animateToRegion: jest.fn(), animateCamera: jest.fn() };

jest.mock('react-native-maps', () => {
  const { useImperativeHandle } = require('react');
  const { View } = require('react-native');
  function MockMapView({ ref, ...props }) {
    useImperativeHandle(ref, () => mockCamera);
    return <View testID="map" {...props} />;
  }
  return { __esModule: true, default: MockMapView, Marker: View, PROVIDER_GOOGLE: 'google' };
});

function Pin({ isSelected }) {
  return <Text>{isSelected ? 'selected pin' : 'pin'}</Text>;
}

async function renderMap(props) {
  jest.clearAllMocks();
  await renderWithProviders(
    <map.MapView
      region={{ lat: 35, lng: -78, latSpan: 0.1, lngSpan: 0.2 }}
      markers={[{ id: 'c1', name: 'Millpond Park', lat: 35.8, lng: -78.6 }]}
      insets={{ top: 100, bottom: 300 }}
      Pin={Pin}
      {...props}
    />,
  );
  return screen.getByTestId('map');
}

it('sets no padding or camera before the map is ready', async () => {
  const mapView = await renderMap();
  expect(mapView.props.mapPadding).toBeUndefined();
  expect(mockCamera.animateToRegion).not.toHaveBeenCalled();
});

it('frames the region once the map is ready', async () => {
  fireEvent(await renderMap(), 'mapReady');
  expect(mockCamera.animateToRegion.mock.calls[0][0]).toEqual({
    latitude: 35,
    longitude: -78,
    latitudeDelta: 0.1,
    longitudeDelta: 0.2,
  });
});

it('centers the selected marker', async () => {
  fireEvent(await renderMap({ selectedId: 'c1' }), 'mapReady');
  expect(screen.getByText('selected pin')).toBeOnTheScreen();
  expect(mockCamera.animateCamera.mock.calls[0][0]).toEqual({
    center: { latitude: 35.8, longitude: -78.6 },
  });
});

it('reports the id of a pressed marker', async () => {
  const onSelectMarker = jest.fn();
  await renderMap({ onSelectMarker });
  fireEvent.press(screen.getByLabelText('Pin: Millpond Park'));
  expect(onSelectMarker).toHaveBeenCalledWith('c1');
});
