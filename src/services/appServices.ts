import type {PlatformServices} from '../types/platformServices';
import type {CollectionServices} from './collection/collectionServices';
import type {ErasableStorage} from './erasableStorage';
import type {HttpClient} from './httpClient';
import type {ServerClock} from './serverClock';
import type {SocketService} from './socket';

/** One store's services: the extra argument of its thunks and listeners. */
export interface AppServices {
  platform: PlatformServices;
  httpClient: HttpClient;
  serverClock: ServerClock;
  eraseUserKeys: ErasableStorage['eraseUserKeys'];
  socket: SocketService;
  collection: CollectionServices;
}
