// One lazy chunk holds both screens, so that what they share stays out of the web's first download.
export { AttemptScreen } from './AttemptScreen';
export { ResultsScreen } from './ResultsScreen';
