import { InteractionManager } from 'react-native';

// React Navigation's stack reads the deprecated InteractionManager when it is imported. React Native
// warns on the first read only, so that read happens here, with the warning discarded.
const warnSpy = jest.spyOn(console, 'warn').mockImplementation(() => {});
void InteractionManager;
warnSpy.mockRestore();
