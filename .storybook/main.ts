import type { StorybookConfig } from '@storybook/react-native-web-vite';

export default {
  framework: '@storybook/react-native-web-vite',
  stories: ['../src/**/*.stories.tsx'],
  core: { disableTelemetry: true },
} satisfies StorybookConfig;
