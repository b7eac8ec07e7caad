import { openURL } from 'expo-linking';
import { Share } from 'react-native';

export const openInOtherApp = (link: string): Promise<unknown> => openURL(link);

export const openShareSheet = (text: string): Promise<unknown> => Share.share({ message: text });
