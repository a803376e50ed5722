import type { ReactElement } from 'react';
import { Linking, Platform } from 'react-native';

import { Button } from './Button';
import { Notice } from './Notice';

type Props = { device: 'microphone' | 'camera' };

/** Says how to allow a device that was refused. */
export function PermissionNotice({ device }: Props): ReactElement {
  const blocked = `The ${device} is blocked.`;
  return Platform.OS === 'web' ? (
    <Notice
      kind="warning"
      message={`${blocked} Allow it in this site's settings, from the icon beside the address, then try again.`}
    />
  ) : (
    <Notice kind="warning" message={`${blocked} Allow it for Spelling Quiz in Settings, then try again.`}>
      <Button variant="link" label="Open Settings" onPress={() => void Linking.openSettings()} />
    </Notice>
  );
}
