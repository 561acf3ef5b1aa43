import { useIsFocused } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar, StyleSheet, View } from 'react-native';
import { SurfaceCover } from '../../../components';
import { useTheme } from '../../../theme';

/** The court scene above the sign-in form. It takes the height that the form leaves. */
export function SignInCover() {
  const { colors } = useTheme();
  const isFocused = useIsFocused();

  return (
    <View style={styles.cover}>
      {isFocused && <StatusBar barStyle="light-content" />}
      <SurfaceCover surface="sand" style={StyleSheet.absoluteFill} />
      <LinearGradient colors={[`${colors.page}00`, colors.page]} style={styles.fade} />
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { flexGrow: 1, minHeight: 150, maxHeight: 340, justifyContent: 'flex-end' },
  fade: { position: 'absolute', top: '62%', right: 0, bottom: -1, left: 0 },
});
