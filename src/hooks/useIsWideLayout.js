import { useWindowDimensions } from 'react-native';

import { sizes } from '../styles/tokens';

export default function useIsWideLayout() {
  return useWindowDimensions().width >= sizes.wideLayoutMinWidth;
}
