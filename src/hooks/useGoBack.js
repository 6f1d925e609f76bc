import { useNavigation } from '@react-navigation/native';

/** Returns a function that closes this screen. A second call during the transition leaves the screen below open. */
export function useGoBack() {
  const navigation = useNavigation();
  return () => {
    if (navigation.isFocused()) navigation.goBack();
  };
}
