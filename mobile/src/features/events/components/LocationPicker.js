import { useState } from 'react';

import {
  BottomSheet,
  ChipGroup,
  Icon,
  ListGroup,
  ListRow,
  Notice,
  Text,
  Touchable,
} from '../../../components';
import { useServices } from '../../../services/ServicesContext';
import { makeStyles } from '../../../theme';
import { CityPicker, formatCity } from '../../auth/components/CityPicker';
import { RADIUS_OPTIONS } from '../discoverFilters';

const DEVICE_SUBTITLES = {
  locating: 'Finding you…',
  unavailable: "We couldn't find you. Tap to try again.",
};

/** The line above Discover's title, and the sheet that it opens. `origin` is from useSearchOrigin. */
export function LocationPicker({ origin, radiusMiles, onChangeRadius }) {
  const styles = useStyles();
  const { sharing } = useServices();
  const [openSheet, setOpenSheet] = useState(null);
  const { city, homeCity, locationStatus } = origin;
  const isHomeCity = city?.id === homeCity.id;
  const label = `${city?.name ?? 'Nearby'} · ${radiusMiles} mi`;
  const closeSheet = () => setOpenSheet(null);

  return (
    <>
      <Touchable
        label={`Search area: ${label}`}
        onPress={() => setOpenSheet('area')}
        style={styles.button}
      >
        <Text variant="overline" color="accentText" numberOfLines={1} style={styles.label}>
          {label}
        </Text>
        <Icon name="chevron-down" size={16} color="accentText" />
      </Touchable>
      <BottomSheet visible={openSheet === 'area'} onClose={closeSheet} title="Search area">
        <ListGroup>
          <ListRow
            icon="crosshairs-gps"
            title="Use my location"
            subtitle={DEVICE_SUBTITLES[locationStatus] ?? 'We never save it'}
            selected={!city}
            onPress={origin.selectDeviceLocation}
          />
          <ListRow
            icon="home-outline"
            title={formatCity(homeCity)}
            subtitle="Your home city"
            selected={isHomeCity}
            onPress={() => origin.selectCity(homeCity)}
          />
          <ListRow
            icon="city-variant-outline"
            title="Another city"
            subtitle={city && !isHomeCity ? formatCity(city) : null}
            selected={Boolean(city) && !isHomeCity}
            onPress={() => setOpenSheet('city')}
          />
        </ListGroup>
        {locationStatus === 'denied' && (
          <Notice
            message="Location is turned off for Cutshot."
            action={{ label: 'Settings', onPress: () => sharing.openSettings() }}
          />
        )}
        <ChipGroup
          label="Distance"
          options={RADIUS_OPTIONS}
          value={radiusMiles}
          onChange={onChangeRadius}
        />
      </BottomSheet>
      <CityPicker
        visible={openSheet === 'city'}
        onClose={closeSheet}
        onSelect={origin.selectCity}
      />
    </>
  );
}

const useStyles = makeStyles(({ sizes, spacing }) => ({
  // The touch target extends over the title below, without moving it.
  button: {
    zIndex: 1,
    flexDirection: 'row',
    alignSelf: 'flex-start',
    gap: spacing.xs,
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    paddingBottom: sizes.touchTarget - spacing.lg,
    marginBottom: spacing.lg - sizes.touchTarget,
  },
  label: { flexShrink: 1 },
}));
