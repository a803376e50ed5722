import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BackHeader } from '../../components/BackHeader';
import { MascotSays } from '../../components/MascotSays';
import { Page } from '../../components/Page';
import { space } from '../../lib/theme';
import { ACTIVITY_NAMES } from '../../spelling/activityNames';
import type { ActivityKind } from '../../spelling/model';
import { GameLeaveGuard } from './GameLeaveGuard';
import { Opening } from './Opening';

type Props = {
  kind: ActivityKind;
  subtitle: string;
  title: string;
  detail: string;
  cheering?: boolean;
  unsaved?: boolean;
  onBack(): void;
  children: ReactNode;
};

/** The mascot's word between rounds and at the end. */
export function GamePause({
  kind,
  subtitle,
  title,
  detail,
  cheering,
  unsaved = false,
  onBack,
  children,
}: Props): ReactElement {
  return (
    <Page
      header={<BackHeader title={ACTIVITY_NAMES[kind]} subtitle={subtitle} onBack={onBack} />}
      footer={<GameLeaveGuard unsaved={unsaved} />}
    >
      <Opening announcement={`${title}. ${detail}`} style={styles.stage}>
        <MascotSays title={title} detail={detail} mood={cheering ? 'cheering' : 'calm'}>
          <View style={styles.buttons}>{children}</View>
        </MascotSays>
      </Opening>
    </Page>
  );
}

const styles = StyleSheet.create({
  stage: { flexGrow: 1 },
  buttons: { width: '100%', maxWidth: 320, gap: space.s },
});
