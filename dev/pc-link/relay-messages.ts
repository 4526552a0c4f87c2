// One WebSocket stands for one listener. Messages are JSON, and `data` is Base64.

type ConnectionMessage =
  { type: 'data'; connectionId: number; data: string } | { type: 'close'; connectionId: number };

export type TabMessage =
  | { type: 'listen'; host: string; port: number }
  | { type: 'end'; connectionId: number }
  | ConnectionMessage;

export type RelayMessage =
  | { type: 'listening'; port: number }
  | { type: 'error'; message: string; isAddressInUse: boolean }
  | { type: 'connection'; connectionId: number; remoteAddress: string }
  | ConnectionMessage;
