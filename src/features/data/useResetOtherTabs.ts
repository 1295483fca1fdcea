import { useNavigation } from '@react-navigation/native';

/** Returns a function that remounts every unfocused tab at its root, without its search text. */
export function useResetOtherTabs(): () => void {
  const navigation = useNavigation();
  // The tab router recreates the routes that a partial state omits, with new keys.
  return () =>
    navigation
      .getParent()
      ?.dispatch(({ routes, index }) => ({ type: 'RESET', payload: { routes: [routes[index]] } }));
}
