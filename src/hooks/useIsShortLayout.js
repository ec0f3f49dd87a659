import { useWindowDimensions } from 'react-native';

const SHORT_LAYOUT_MAX_HEIGHT = 700;

/** True on small phones and in landscape, where decoration gives way to the form. */
export default function useIsShortLayout() {
  return useWindowDimensions().height <= SHORT_LAYOUT_MAX_HEIGHT;
}
