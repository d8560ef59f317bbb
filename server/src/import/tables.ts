/** The shape of a file that was imported. Files with the same headers share one. */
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

export interface ImportTables {
  fileLayouts: FileLayoutRow;
  fileRows: FileRow;
}
