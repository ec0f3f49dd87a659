import { RefreshControl } from 'react-native';

import { colors } from '../../styles/tokens';

/** On Android the scroll view passes itself in as `children`, so every prop is forwarded. */
export default function ListRefreshControl(props) {
  return (
    <RefreshControl
      tintColor={colors.accent}
      colors={[colors.accent]}
      progressBackgroundColor={colors.surfaceControl}
      {...props}
    />
  );
}
