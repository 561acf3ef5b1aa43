import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { useTheme } from '../../theme';
import { Card } from '../layout/Card';
import { Row, Stack } from '../layout/Stack';

const PULSE_DURATION_MS = 800;

export function Skeleton({ width = '100%', height = 14, radius = 'badge' }) {
  const { colors, radii } = useTheme();

  return (
    <View style={{ width, height, borderRadius: radii[radius], backgroundColor: colors.inset }} />
  );
}

export function SkeletonList({ count = 3, variant = 'card' }) {
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  const isCard = variant === 'card';
  const thumbnailSize = isCard ? 92 : 40;

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View accessible role="progressbar" aria-label="Loading" style={pulseStyle}>
      <Stack>
        {Array.from({ length: count }, (_, index) => (
          <Card key={index} padding="md">
            <Row gap="md">
              <Skeleton width={thumbnailSize} height={thumbnailSize} radius="input" />
              <Stack gap="sm" flex>
                <Skeleton width="50%" height={12} />
                <Skeleton width="85%" height={12} />
                {isCard && <Skeleton width="65%" height={12} />}
              </Stack>
            </Row>
          </Card>
        ))}
      </Stack>
    </Animated.View>
  );
}
