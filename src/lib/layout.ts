import { useWindowDimensions } from 'react-native';

const WIDE_FROM = 720;

/** Whether the live window has room for the rail, with list and detail side by side. */
export function useIsWide(): boolean {
  return useWindowDimensions().width >= WIDE_FROM;
}
