/** A browser does not tell, and react-native-web answers yes for everyone. */
export function useScreenReader(): boolean {
  return false;
}
