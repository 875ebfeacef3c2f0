import { Platform } from 'react-native';

/** Props or styles that react-native-web knows and React Native does not. */
export function webOnly(values: Record<string, unknown>): object {
  return Platform.OS === 'web' ? values : {};
}
