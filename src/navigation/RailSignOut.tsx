import LogOut from 'lucide-react-native/icons/log-out';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, shadow, space } from '../lib/theme';
import { ConfirmSignOut } from '../screens/account/ConfirmSignOut';
import { useAppSelector } from '../store/hooks';
import { SectionItem } from './SectionItem';

/** The foot of the rail. Its question opens beside it, because the rail is too narrow to hold one. */
export function RailSignOut(): ReactElement | null {
  const signedIn = useAppSelector((state) => state.session.mode === 'signedIn');
  const [confirming, setConfirming] = useState(false);
  if (!signedIn) return null;
  return (
    <View style={styles.foot}>
      <SectionItem label="Sign out" icon={LogOut} onPress={() => setConfirming(true)} />
      {confirming && (
        <View style={styles.beside}>
          <ConfirmSignOut onCancel={() => setConfirming(false)} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  foot: { marginTop: 'auto' },
  beside: {
    ...shadow,
    position: 'absolute',
    bottom: 0,
    start: '100%',
    width: 340,
    marginStart: space.s,
    borderRadius: radius.card,
  },
});
