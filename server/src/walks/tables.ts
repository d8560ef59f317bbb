export interface WalkTables {
  /** The tasks that each `POST /walks` handed out, so that a repeat of the call gives the same ones. */
  walkTasks: { uid: string; operationId: string; slot: number; taskId: string };
}
