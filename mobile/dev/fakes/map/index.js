import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { IconButton, Touchable } from '../../../src/components';
import { makeStyles } from '../../../src/theme';

const MARKER_SIZE = 44;
const ZOOM_FACTOR = 2;
// The width of a degree of longitude relative to a degree of latitude, in North Carolina.
const LNG_SCALE = 0.81;

/** Returns an equirectangular projection that fits `region`, times `zoom`, inside `insets`. */
function createProjection({ region, center, zoom, size, insets }) {
  const visibleHeight = Math.max(size.height - insets.top - insets.bottom, 1);
  const pixelsPerDegree =
    zoom * Math.min(visibleHeight / region.latSpan, size.width / (region.lngSpan * LNG_SCALE));
  return {
    pixelsPerDegree,
    project: ({ lat, lng }) => [
      size.width / 2 + (lng - center.lng) * LNG_SCALE * pixelsPerDegree,
      insets.top + visibleHeight / 2 - (lat - center.lat) * pixelsPerDegree,
    ],
  };
}

/** Returns the camera, which follows `region` and `selectedMarker` until it is panned or zoomed. */
function useCamera(region, selectedMarker) {
  const regionKey = JSON.stringify(region);
  const centerKey = `${regionKey}:${selectedMarker?.id}`;
  const [pan, setPan] = useState(null);
  const [scale, setScale] = useState(null);
  return {
    center: pan?.centerKey === centerKey ? pan.center : (selectedMarker ?? region),
    zoom: scale?.regionKey === regionKey ? scale.zoom : 1,
    setCenter: (center) => setPan({ centerKey, center }),
    setZoom: (zoom) => setScale({ regionKey, zoom }),
  };
}

function FakeMapView(props) {
  const { region, markers, selectedId, onSelectMarker, userLocation, insets, Pin, Basemap } = props;
  const styles = useStyles();
  const [size, setSize] = useState({ width: 390, height: 760 });
  const selectedMarker = markers.find((marker) => marker.id === selectedId);
  const { center, zoom, setCenter, setZoom } = useCamera(region, selectedMarker);
  const { project, pixelsPerDegree } = createProjection({ region, center, zoom, size, insets });

  const panGesture = Gesture.Pan()
    .runOnJS(true)
    .onChange(({ changeX, changeY }) =>
      setCenter({
        lat: center.lat + changeY / pixelsPerDegree,
        lng: center.lng - changeX / (pixelsPerDegree * LNG_SCALE),
      }),
    );

  function getPositionStyle(point) {
    const [x, y] = project(point);
    return [styles.marker, { left: x - MARKER_SIZE / 2, top: y - MARKER_SIZE / 2 }];
  }

  return (
    <GestureHandlerRootView
      style={styles.map}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
    >
      <GestureDetector gesture={panGesture}>
        <View aria-hidden style={StyleSheet.absoluteFill}>
          {Basemap && <Basemap size={size} project={project} pixelsPerDegree={pixelsPerDegree} />}
          {userLocation && (
            <View style={[getPositionStyle(userLocation), styles.userHalo]}>
              <View style={styles.userDot} />
            </View>
          )}
        </View>
      </GestureDetector>
      {markers.map((marker) => (
        <Touchable
          key={marker.id}
          label={`Pin: ${marker.name}`}
          aria-pressed={marker === selectedMarker}
          onPress={() => onSelectMarker(marker.id)}
          style={[getPositionStyle(marker), marker === selectedMarker && styles.selectedMarker]}
        >
          <Pin isSelected={marker === selectedMarker} />
        </Touchable>
      ))}
      <View style={[styles.zoomControls, { bottom: insets.bottom }]}>
        <IconButton
          icon="plus"
          label="Zoom in"
          variant="plain"
          onPress={() => setZoom(zoom * ZOOM_FACTOR)}
        />
        <IconButton
          icon="minus"
          label="Zoom out"
          variant="plain"
          onPress={() => setZoom(zoom / ZOOM_FACTOR)}
        />
      </View>
    </GestureHandlerRootView>
  );
}

/** A map that needs no network. Without `Basemap`, as in Jest, it draws only the pins. */
export function createFakeMap(Basemap) {
  return { MapView: (props) => <FakeMapView {...props} Basemap={Basemap} /> };
}

const useStyles = makeStyles(({ colors, radii, shadows, spacing }) => ({
  map: { position: 'absolute', inset: 0, overflow: 'hidden', zIndex: 0 },
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  selectedMarker: { zIndex: 1 },
  userHalo: { borderRadius: radii.pill, backgroundColor: colors.infoTint },
  userDot: {
    width: 18,
    height: 18,
    borderWidth: 3,
    borderColor: colors.onOverlay,
    borderRadius: radii.pill,
    backgroundColor: colors.info,
  },
  zoomControls: {
    ...shadows.card,
    position: 'absolute',
    right: spacing.gutter,
    zIndex: 2,
    marginBottom: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
  },
}));
