import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { ConfirmInPlace } from './ConfirmInPlace';

type Props = { unsaved: boolean; question?: string; stayLabel?: string };

/** Asks before the screen closes on unsaved text. Place it where it cannot be scrolled out of sight. */
export function LeaveGuard({
  unsaved,
  question = 'Leave without saving?',
  stayLabel = 'Keep editing',
}: Props): ReactElement | null {
  const navigation = useNavigation();
  const [held, setHeld] = useState<NavigationAction | null>(null);
  usePreventRemove(unsaved, ({ data }) => setHeld(data.action));
  if (held && !unsaved) setHeld(null);
  return (
    held && (
      <View>
        <ConfirmInPlace
          question={question}
          confirmLabel="Discard"
          cancelLabel={stayLabel}
          onConfirm={() => navigation.dispatch(held)}
          onCancel={() => setHeld(null)}
        />
      </View>
    )
  );
}
