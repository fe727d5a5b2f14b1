/** Returns the OPFS files, IndexedDB stores and Web Storage keys that hold `text` as UTF-8 or UTF-16. */
export function findStoredText(page, text): Promise<string[]> {
  const patterns = [Buffer.from(text), Buffer.from(text, 'utf16le')].map((bytes) => bytes.toString('latin1'));
  return page.evaluate(async (bytePatterns) => {
    // A single-byte decoder maps bytes to characters one to one, so a substring search is a byte search.
    const decoder = new TextDecoder('latin1');
    const searchStrings = bytePatterns.map((pattern) =>
      decoder.decode(Uint8Array.from(pattern, (character) => character.charCodeAt(0))),
    );
    const locations = [];
    const getBlobParts = (value) =>
      Object(value) !== value ||
      value instanceof Blob ||
      value instanceof ArrayBuffer ||
      ArrayBuffer.isView(value)
        ? [value]
        : Object.values(value).flatMap(getBlobParts);
    const searchValue = async (location, value) => {
      const content = decoder.decode(await new Blob(getBlobParts(value)).arrayBuffer());
      if (searchStrings.some((searchString) => content.includes(searchString))) locations.push(location);
    };
    const searchDirectory = async (path, directory) => {
      for await (const [name, handle] of directory.entries()) {
        if (handle.kind === 'directory') await searchDirectory(`${path}/${name}`, handle);
        else await searchValue(`${path}/${name}`, await handle.getFile());
      }
    };
    const awaitRequest = (request) =>
      new Promise((resolve, reject) => {
        request.onsuccess = () => resolve(request.result);
        request.onerror = () => reject(request.error);
      });

    // The transaction keeps the app from changing the SQLite files while they are read.
    await window.scanwrenDev.services.database.runTransaction(async () =>
      searchDirectory('opfs', await navigator.storage.getDirectory()),
    );
    for (const { name } of await indexedDB.databases()) {
      const database = await awaitRequest(indexedDB.open(name));
      for (const storeName of database.objectStoreNames) {
        const store = database.transaction(storeName).objectStore(storeName);
        const content = await Promise.all([store.getAllKeys(), store.getAll()].map(awaitRequest));
        await searchValue(`indexedDB/${name}/${storeName}`, content);
      }
      database.close();
    }
    for (const [name, storage] of Object.entries({ localStorage, sessionStorage })) {
      for (const entry of Object.entries(storage)) await searchValue(`${name}/${entry[0]}`, entry);
    }
    return locations;
  }, patterns);
}
