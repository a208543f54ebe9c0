import { Platform } from 'react-native';

export const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';
