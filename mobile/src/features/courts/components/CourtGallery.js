import { useState } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { SurfaceCover, Text } from '../../../components';
import { makeStyles } from '../../../theme';

export function CourtGallery({ court: { id, surface, photoUrls } }) {
  const styles = useStyles();
  const [width, setWidth] = useState(useWindowDimensions().width);
  const [photoIndex, setPhotoIndex] = useState(0);

  if (photoUrls.length < 2) {
    return (
      <SurfaceCover
        surface={surface}
        id={id}
        photoUrl={photoUrls[0]}
        style={StyleSheet.absoluteFill}
      />
    );
  }
  return (
    <View
      style={StyleSheet.absoluteFill}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <FlatList
        horizontal
        pagingEnabled
        aria-label="Photos"
        tabIndex={0}
        showsHorizontalScrollIndicator={false}
        data={photoUrls}
        keyExtractor={(url) => url}
        renderItem={({ item }) => (
          <SurfaceCover
            surface={surface}
            id={id}
            photoUrl={item}
            style={[styles.photo, { width }]}
          />
        )}
        onScroll={({ nativeEvent }) =>
          setPhotoIndex(Math.round(nativeEvent.contentOffset.x / width))
        }
        scrollEventThrottle={100}
      />
      <View style={styles.counter}>
        <Text variant="captionStrong" color="onOverlay" tabular>
          {photoIndex + 1} / {photoUrls.length}
        </Text>
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors, radii, spacing }) => ({
  photo: { height: '100%' },
  counter: {
    position: 'absolute',
    right: spacing.gutter,
    bottom: 56,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.overlay,
  },
}));
