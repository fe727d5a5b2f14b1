import { readDocument, writeDocument } from '@/database/documentRepository';
import type { Database } from '@/database/types';
import { createTaskQueue } from '@/domain/createTaskQueue';
import type { ScannedDocument } from '@/domain/documents/types';
import { getLoadedDocument, publishDocument, useDocumentStore } from '@/store/documentStore';

/** Must be pure: it is applied again whenever an earlier change commits or fails. */
type DocumentChange = (document: ScannedDocument) => ScannedDocument;

interface OpenDocument {
  committed: ScannedDocument;
  pendingChanges: DocumentChange[];
}

const openDocuments = new Map<string, OpenDocument>();
const enqueueCommit = createTaskQueue();

function publishLatestState(documentId: string): void {
  const entry = openDocuments.get(documentId);
  const document = entry?.pendingChanges.reduce((state, change) => change(state), entry.committed);
  publishDocument(documentId, document ?? null);
}

/** Sets the committed state of `documentId`. After null, changes to it are rejected. */
export function registerDocument(documentId: string, document: ScannedDocument | null): void {
  if (document) openDocuments.set(documentId, { committed: document, pendingChanges: [] });
  else openDocuments.delete(documentId);
  publishLatestState(documentId);
}

/** Reads the document into the store on first use, and returns its latest state. */
export async function openDocument(database: Database, documentId: string): Promise<ScannedDocument | null> {
  if (getLoadedDocument(documentId) === undefined) {
    const document = await readDocument(database, documentId);
    // A concurrent call may have registered the document and changed it since.
    if (getLoadedDocument(documentId) === undefined) registerDocument(documentId, document);
  }
  return getLoadedDocument(documentId) ?? null;
}

/**
 * Publishes `change` at once and resolves when it is committed. When the write fails, only this change is
 * rolled back. Incognito documents commit in memory.
 */
export async function changeDocument(
  database: Database,
  documentId: string,
  change: DocumentChange,
): Promise<void> {
  if (!openDocuments.has(documentId)) await openDocument(database, documentId);
  const entry = openDocuments.get(documentId);
  if (!entry) throw new Error(`Document ${documentId} does not exist`);
  entry.pendingChanges.push(change);
  publishLatestState(documentId);
  await enqueueCommit(async () => {
    try {
      const document = change(entry.committed);
      if (!document.isIncognito) {
        await writeDocument(database, entry.committed, document);
        useDocumentStore.setState(({ revision }) => ({ revision: revision + 1 }));
      }
      entry.committed = document;
    } finally {
      entry.pendingChanges.shift();
      publishLatestState(documentId);
    }
  });
}

/** Applies a change that the user made, which also sets `updatedAt`. */
export function editDocument(database: Database, documentId: string, change: DocumentChange): Promise<void> {
  const updatedAt = new Date().toISOString();
  return changeDocument(database, documentId, (document) => ({ ...change(document), updatedAt }));
}

/** Resolves to the state of an open document once every earlier change is committed or rolled back. */
export function getCommittedDocument(documentId: string): Promise<ScannedDocument | undefined> {
  return enqueueCommit(async () => openDocuments.get(documentId)?.committed);
}
