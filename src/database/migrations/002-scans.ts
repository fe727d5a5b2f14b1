/** `sequence` orders scans with equal timestamps. AUTOINCREMENT keeps a deleted row's number free for Undo. */
export const CREATE_SCANS = `
CREATE TABLE scans (
  sequence INTEGER PRIMARY KEY AUTOINCREMENT,
  id TEXT NOT NULL UNIQUE,
  value TEXT NOT NULL,
  format TEXT NOT NULL,
  type TEXT NOT NULL,
  category TEXT NOT NULL,
  starred INTEGER NOT NULL,
  source TEXT NOT NULL,
  created_at TEXT NOT NULL,
  search_text TEXT NOT NULL
);
CREATE INDEX scans_by_time ON scans (created_at, sequence, category, starred, search_text);
`;
