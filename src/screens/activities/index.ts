// One entry for both screens: Metro would move what two lazy chunks share into the first download.
export { ActivitiesScreen } from './ActivitiesScreen';
export { GameScreen } from './GameScreen';
