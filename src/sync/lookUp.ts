import { readCachedDefinitions } from '../data/definitionCache';
import { isOnline } from '../lib/connectivity';
import { hasDictionary, NO_DICTIONARY } from '../spelling/definitions';
import type { AppThunk } from '../store/store';
import { connect } from './connection';
import type { DefinitionsResult } from './definitions';

/** Answers without the engine unless a call can be made, because on the web its code may be out of reach. */
export function lookUp(word: string, languageTag: string): AppThunk<Promise<DefinitionsResult>> {
  return async (dispatch, _getState, db) => {
    const online = isOnline();
    const link = online ? await dispatch(connect()) : null;
    if (link) return link.engine.loadDefinitions({ db, api: link.api, online }, word, languageTag);
    if (!hasDictionary(languageTag)) return { state: 'otherLanguage', message: NO_DICTIONARY };
    const definitions = await readCachedDefinitions(db, word, 'en');
    if (definitions) return { state: 'loaded', definitions };
    return online
      ? { state: 'signedOut', message: 'Sign in to load definitions' }
      : { state: 'offline', message: 'Connect to the internet to load definitions' };
  };
}
