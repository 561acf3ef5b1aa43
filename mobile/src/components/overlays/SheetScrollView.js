import { useEffect, useRef } from 'react';
import { Keyboard, ScrollView, TextInput } from 'react-native';

// Distance kept above the focused input, so that its label stays visible.
const FIELD_LABEL_OFFSET = 40;

/** The keyboard shrinks a sheet, and iOS does not scroll the focused input back into view. */
export function SheetScrollView(props) {
  const scrollViewRef = useRef(null);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      const scrollView = scrollViewRef.current;
      TextInput.State.currentlyFocusedInput()?.measureLayout(scrollView.getInnerViewRef(), (x, y) =>
        scrollView.scrollTo({ y: Math.max(y - FIELD_LABEL_OFFSET, 0) }),
      );
    });
    return () => subscription.remove();
  }, []);

  return <ScrollView ref={scrollViewRef} keyboardShouldPersistTaps="handled" {...props} />;
}
