import { BackHandler } from 'react-native';

/** Calls `onBack` on Android's back action, instead of navigating. Returns the unsubscriber. */
export function subscribeToBack(onBack: () => void): () => void {
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    onBack();
    return true;
  });
  return () => subscription.remove();
}
