import andika from '@expo-google-fonts/andika/Andika_400Regular.ttf';
import medium from '@expo-google-fonts/figtree/500Medium/Figtree_500Medium.ttf';
import bold from '@expo-google-fonts/figtree/700Bold/Figtree_700Bold.ttf';
import heavy from '@expo-google-fonts/figtree/800ExtraBold/Figtree_800ExtraBold.ttf';
import type { Preview } from '@storybook/react-native-web-vite';
import { View } from 'react-native';

const fonts = { Andika: andika, 'Figtree-Medium': medium, 'Figtree-Bold': bold, 'Figtree-ExtraBold': heavy };
for (const [family, url] of Object.entries(fonts)) {
  document.fonts.add(new FontFace(family, `url(${url})`, { weight: '400 800' }));
}

export default {
  parameters: { layout: 'fullscreen' },
  decorators: [
    (Story) => (
      <View style={{ height: window.innerHeight }}>
        <Story />
      </View>
    ),
  ],
} satisfies Preview;
