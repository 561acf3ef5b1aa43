import { useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import NativeMapView, { Marker, PROVIDER_GOOGLE } from 'react-native-maps';
import { mapStyles, useTheme } from '../../theme';

const ANIMATION_DURATION_MS = 350;
const CENTER_ANCHOR = { x: 0.5, y: 0.5 };
const MARKER_RENDER_DURATION_MS = 500;

function toCoordinate({ lat, lng }) {
  return { latitude: lat, longitude: lng };
}

function toNativeRegion({ lat, lng, latSpan, lngSpan }) {
  return { latitude: lat, longitude: lng, latitudeDelta: latSpan, longitudeDelta: lngSpan };
}

/** Google Maps redraws a custom marker on every frame while `tracksViewChanges` is true. */
function StaticMarker({ children, ...props }) {
  const [isRendering, setIsRendering] = useState(true);

  useEffect(() => {
    const timeoutId = setTimeout(() => setIsRendering(false), MARKER_RENDER_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, []);

  return (
    <Marker anchor={CENTER_ANCHOR} tracksViewChanges={isRendering} {...props}>
      {children}
    </Marker>
  );
}

/**
 * Fills its parent. `region` is `{lat, lng, latSpan, lngSpan}`, shown in the area inside `insets`.
 * Each of `markers` is `{id, name, lat, lng}`, drawn by `Pin`. Mount it only with a map key.
 */
function MapView({ region, markers, selectedId, onSelectMarker, userLocation, insets, Pin }) {
  const { isDark } = useTheme();
  const mapRef = useRef(null);
  // On Android, setting the padding or the camera before the map is ready crashes or is ignored.
  const [isReady, setIsReady] = useState(false);
  const { lat, lng, latSpan, lngSpan } = region;
  const selectedMarker = markers.find((marker) => marker.id === selectedId);

  useEffect(() => {
    if (isReady) {
      const nativeRegion = toNativeRegion({ lat, lng, latSpan, lngSpan });
      mapRef.current.animateToRegion(nativeRegion, ANIMATION_DURATION_MS);
    }
  }, [isReady, lat, lng, latSpan, lngSpan]);

  const { lat: selectedLat, lng: selectedLng } = selectedMarker ?? {};
  useEffect(() => {
    if (isReady && selectedLat !== undefined) {
      const center = toCoordinate({ lat: selectedLat, lng: selectedLng });
      mapRef.current.animateCamera({ center }, { duration: ANIMATION_DURATION_MS });
    }
  }, [isReady, selectedLat, selectedLng]);

  return (
    <NativeMapView
      ref={mapRef}
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      initialRegion={toNativeRegion(region)}
      mapPadding={isReady ? { left: 0, right: 0, ...insets } : undefined}
      customMapStyle={isDark ? mapStyles.dark : mapStyles.light}
      showsUserLocation={Boolean(userLocation)}
      showsMyLocationButton={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      rotateEnabled={false}
      pitchEnabled={false}
      onMapReady={() => setIsReady(true)}
    >
      {markers.map((marker) => {
        const isSelected = marker === selectedMarker;
        // A new key remounts the marker, which draws its pin again.
        return (
          <StaticMarker
            key={`${marker.id}:${isSelected}`}
            accessibilityLabel={`Pin: ${marker.name}`}
            coordinate={toCoordinate(marker)}
            zIndex={isSelected ? 1 : 0}
            onPress={() => onSelectMarker(marker.id)}
          >
            <Pin isSelected={isSelected} />
          </StaticMarker>
        );
      })}
    </NativeMapView>
  );
}

export const map = { MapView };
