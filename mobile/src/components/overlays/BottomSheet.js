import { View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { makeStyles, useTheme } from '../../theme';
import { IconButton } from '../controls/IconButton';
import { Text } from '../display/Text';
import { Row, Stack } from '../layout/Stack';
import { ContentInsetContext } from '../screens/ContentInsetContext';
import { OverlayOutlet } from './OverlayOutlet';
import { QueuedModal } from './QueuedModal';
import { SheetScrollView } from './SheetScrollView';

const DISMISS_DRAG_DISTANCE = 80;

function SheetPanel({ title, onClose, footer, scroll = true, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const dragOffset = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: dragOffset.get() }] }));

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(8)
    .onUpdate(({ translationY }) => dragOffset.set(Math.max(translationY, 0)))
    .onEnd(({ translationY }) => {
      dragOffset.set(withTiming(0));
      if (translationY > DISMISS_DRAG_DISTANCE) {
        onClose();
      }
    });

  return (
    <Animated.View style={[styles.panel, { paddingBottom: insets.bottom }, dragStyle]}>
      <GestureHandlerRootView style={styles.header}>
        <GestureDetector gesture={dragGesture}>
          <View>
            <View style={styles.handle} />
            <Row>
              <Text variant="section" numberOfLines={2} flex>
                {title}
              </Text>
              <IconButton icon="close" label="Close" onPress={onClose} />
            </Row>
          </View>
        </GestureDetector>
      </GestureHandlerRootView>
      <ContentInsetContext value={0}>
        {scroll ? (
          <SheetScrollView contentContainerStyle={styles.content}>{children}</SheetScrollView>
        ) : (
          <View style={[styles.content, styles.shrinkable]}>{children}</View>
        )}
      </ContentInsetContext>
      {footer ? (
        <Stack gap="sm" style={styles.footer}>
          {footer}
        </Stack>
      ) : null}
    </Animated.View>
  );
}

export function BottomSheet({ visible, onClose, onHidden, ...panelProps }) {
  const { spacing } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  return (
    <QueuedModal
      visible={visible}
      onClose={onClose}
      onHidden={onHidden}
      aria-label={panelProps.title}
      style={styles.modal}
    >
      <KeyboardAvoidingView
        behavior="padding"
        pointerEvents="box-none"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.container, { paddingTop: insets.top + spacing.xxl }]}
      >
        <SheetPanel onClose={onClose} {...panelProps} />
      </KeyboardAvoidingView>
      {visible ? <OverlayOutlet /> : null}
    </QueuedModal>
  );
}

const useStyles = makeStyles(({ colors, radii, spacing }) => ({
  modal: { margin: 0 },
  container: { flex: 1, justifyContent: 'flex-end' },
  panel: {
    flexShrink: 1,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.border,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.card,
  },
  header: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
  handle: {
    width: 38,
    height: 4,
    alignSelf: 'center',
    marginTop: spacing.sm,
    marginBottom: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.borderStrong,
  },
  content: { gap: spacing.lg, padding: spacing.gutter, paddingTop: spacing.xs },
  shrinkable: { flexShrink: 1 },
  footer: { padding: spacing.gutter, paddingTop: spacing.sm },
}));
