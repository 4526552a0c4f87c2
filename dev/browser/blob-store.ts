const STORE_NAME = 'blobs';

function waitForRequest<Result>(request: IDBRequest<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });
}

/** Blobs by key. Reads are synchronous; writes also go to IndexedDB if there is a `database`. */
export class BlobStore {
  constructor(
    private readonly blobs = new Map<string, Blob>(),
    private readonly database?: IDBDatabase,
  ) {}

  static async openPersistent(databaseName: string): Promise<BlobStore> {
    const request = indexedDB.open(databaseName);
    request.onupgradeneeded = () => request.result.createObjectStore(STORE_NAME);
    const database = await waitForRequest(request);
    const store = database.transaction(STORE_NAME).objectStore(STORE_NAME);
    const entries = await waitForRequest<[string, Blob][]>(store.getAll());
    return new BlobStore(new Map(entries), database);
  }

  get(key: string): Blob | undefined {
    return this.blobs.get(key);
  }

  listKeys(): string[] {
    return [...this.blobs.keys()];
  }

  set(key: string, blob: Blob): Promise<void> {
    this.blobs.set(key, blob);
    return this.persist((store) => store.put([key, blob], key));
  }

  delete(key: string): Promise<void> {
    this.blobs.delete(key);
    return this.persist((store) => store.delete(key));
  }

  private async persist(write: (store: IDBObjectStore) => void): Promise<void> {
    if (!this.database) return;
    const transaction = this.database.transaction(STORE_NAME, 'readwrite');
    write(transaction.objectStore(STORE_NAME));
    await new Promise((resolve, reject) => {
      transaction.oncomplete = resolve;
      transaction.onabort = () => reject(transaction.error);
    });
  }
}
