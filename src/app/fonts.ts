import Ionicons from '@expo/vector-icons/Ionicons';
import { Caveat_500Medium } from '@expo-google-fonts/caveat/500Medium';
import { HostGrotesk_400Regular } from '@expo-google-fonts/host-grotesk/400Regular';
import { HostGrotesk_400Regular_Italic } from '@expo-google-fonts/host-grotesk/400Regular_Italic';
import { HostGrotesk_500Medium } from '@expo-google-fonts/host-grotesk/500Medium';
import { HostGrotesk_600SemiBold } from '@expo-google-fonts/host-grotesk/600SemiBold';
import { HostGrotesk_700Bold } from '@expo-google-fonts/host-grotesk/700Bold';
import { HostGrotesk_700Bold_Italic } from '@expo-google-fonts/host-grotesk/700Bold_Italic';
import { IBMPlexMono_500Medium } from '@expo-google-fonts/ibm-plex-mono/500Medium';
import { loadAsync } from 'expo-font';

export function loadFonts(): Promise<void> {
  return loadAsync({
    ...Ionicons.font,
    Caveat_500Medium,
    HostGrotesk_400Regular,
    HostGrotesk_400Regular_Italic,
    HostGrotesk_500Medium,
    HostGrotesk_600SemiBold,
    HostGrotesk_700Bold,
    HostGrotesk_700Bold_Italic,
    IBMPlexMono_500Medium,
  });
}
