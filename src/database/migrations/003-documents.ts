export const CREATE_DOCUMENTS = `
  CREATE TABLE documents (
    id TEXT PRIMARY KEY NOT NULL,
    title TEXT NOT NULL,
    created_at TEXT NOT NULL,
    updated_at TEXT NOT NULL
  );
  CREATE TABLE pages (
    id TEXT PRIMARY KEY NOT NULL,
    document_id TEXT NOT NULL REFERENCES documents (id) ON DELETE CASCADE,
    page_index INTEGER NOT NULL,
    corners_json TEXT NOT NULL,
    rotation INTEGER NOT NULL CHECK (rotation IN (0, 90, 180, 270)),
    filter_name TEXT NOT NULL,
    original_json TEXT NOT NULL,
    render_json TEXT NOT NULL,
    needs_processing INTEGER NOT NULL
  );
  CREATE INDEX pages_by_document ON pages (document_id, page_index);
  CREATE INDEX pages_needing_processing ON pages (document_id) WHERE needs_processing;
`;
