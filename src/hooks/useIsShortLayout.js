import { useWindowDimensions } from 'react-native';

const SHORT_LAYOUT_MAX_HEIGHT = 700;

/** True on small phones, in landscape and with large text, where decoration gives way to the form. */
export default function useIsShortLayout() {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale <= SHORT_LAYOUT_MAX_HEIGHT;
}
