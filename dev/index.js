import { registerRootComponent } from 'expo';

import createPhonePreview from './createPhonePreview';
import ControlPanel from './panel/ControlPanel';
import { isPhoneFrame } from './previewSettings';

// The panel loads this same bundle in an iframe, so that the app measures a phone-sized window.
registerRootComponent(isPhoneFrame ? createPhonePreview() : ControlPanel);
