import { authApi, type AuthApi } from './auth';
import { definitionsApi, type DefinitionsApi } from './definitions';
import { createHttp, type Connection } from './http';
import { mediaApi, type MediaApi, type UploadPart } from './media';
import { sharesApi, type SharesApi } from './shares';
import { syncApi, type SyncApi } from './sync';

export type Api = {
  auth: AuthApi;
  sync: SyncApi;
  media: MediaApi;
  shares: SharesApi;
  definitions: DefinitionsApi;
};

/** Make one without a token to sign in, and one for each token after that. Calls reject with an `ApiError`. */
export function createApi({ uploadPart, ...connection }: Connection & { uploadPart: UploadPart }): Api {
  const http = createHttp(connection);
  return {
    auth: authApi(http),
    sync: syncApi(http),
    media: mediaApi(http, uploadPart),
    shares: sharesApi(http),
    definitions: definitionsApi(http),
  };
}
