import type { AudioService } from './audio';
import type { AuthenticationService } from './authentication';
import type { Clock } from './clock';
import type { CryptoService } from './crypto';
import type { FileStore } from './files';
import type { LifecycleService } from './lifecycle';
import type { NetworkService } from './network';
import type { Notifier } from './notifier';
import type { PhotoService } from './photos';
import type { SharingService } from './sharing';
import type { SqlConnection } from './sql';
import type { SystemService } from './system';
import type { TcpService } from './tcp';

/** Everything that the app needs from the phone. An entry point passes it to `<App>`. */
export interface Services {
  openSqlConnection(): Promise<SqlConnection>;
  audio: AudioService;
  authentication: AuthenticationService;
  clock: Clock;
  crypto: CryptoService;
  files: FileStore;
  lifecycle: LifecycleService;
  network: NetworkService;
  notifier: Notifier;
  photos: PhotoService;
  sharing: SharingService;
  system: SystemService;
  tcp: TcpService;
}
