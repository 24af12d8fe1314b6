import { useNavigation } from '@react-navigation/native';

/** The returned function does nothing once the user has left, so a late response closes no other screen. */
export function useCloseScreen(): () => void {
  const navigation = useNavigation();
  return () => {
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  };
}
