/** The shape of a file that was imported. Files with the same headers, columns and separator share one. */
export interface FileLayoutRow {
  id: string;
  workspaceId: string;
  /** The header cells, as the file wrote them. */
  headers: string;
  /** The place in `headers` of each import field that the file has, such as `{"sku":2,"qty":5}`. */
  columns: string;
  /** What stood between the cells. A comma for a workbook. */
  separator: string;
  usedAt: string;
}

/** The row that a line came from, whole, so that results can go back in the file's own columns. */
export interface FileRow {
  lineId: string;
  layoutId: string;
  /** The file's own row number. */
  rowNo: number;
  cells: string;
}

/** An import that was accepted. It is finished when all its slices are stored. */
export interface ImportRecord {
  id: string;
  workspaceId: string;
  operationId: string;
  /** Who sent it, as JSON. It is finished in their name, even if they are removed meanwhile. */
  member: string;
  /** Null for rows that were sent as JSON. */
  fileName: string | null;
  importedAt: string;
  sliceCount: number;
  storedCount: number;
}

/** A part of an import. Its `work` becomes its `outcome` in the transaction that stores it. */
interface ImportSliceRow {
  importId: string;
  place: number;
  createdAt: string;
  work: string | null;
  outcome: string | null;
}

/** A file that is being previewed, as base64 text in parts that are quick to write. */
interface UploadPartRow {
  id: string;
  part: number;
  workspaceId: string;
  name: string;
  createdAt: string;
  content: string;
}

export interface ImportTables {
  imports: ImportRecord;
  importSlices: ImportSliceRow;
  /** A file's rows whose lines are not stored yet. */
  waitingRows: Omit<FileRow, 'lineId'> & { importId: string; createdAt: string };
  uploadParts: UploadPartRow;
  /** The choices for files with certain headers, or for workbooks with certain sheets. */
  savedChoices: { id: string; workspaceId: string; choices: string };
  /** What a follow-up task took of its file. */
  followUps: { id: string; taken: string };
  fileLayouts: FileLayoutRow;
  fileRows: FileRow;
}
