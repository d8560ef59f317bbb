export interface PullTables {
  /** A random stamp for each rise of a workspace's `changeSeq`. A trigger writes it. */
  changeStamps: { workspaceId: string; changeSeq: number; stamp: string };
}
