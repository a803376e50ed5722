import { memo, type ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import { mascotShapes, type Mood } from './mascotShapes';

type Props = { size: number; mood?: Mood };

export const Mascot = memo(function Mascot({ size, mood = 'calm' }: Props): ReactElement {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 200 200">
      {mascotShapes(mood).map((shape) => (
        <Path key={shape.d} {...shape} />
      ))}
    </Svg>
  );
});
