import type { Member } from '@warehouse/core/model/member';
import type { Approvals, ImportRequest, ImportResult } from '@warehouse/core/wire/import';
import type { Choices, Preview } from '@warehouse/core/wire/import-preview';
import { invalid } from '@warehouse/core/wire/refusal';
import type { FastifyBaseLogger } from 'fastify';
import pLimit, { type LimitFunction } from 'p-limit';
import { newId } from '../database/ids';
import type { Db } from '../database/tables';
import { ownRowsOf } from './file-rows';
import { readFile } from './file/read-file';
import { acceptImport, findImport, findUnfinished, finishImport, readResult } from './journal';
import { previewFile } from './preview';
import { reviewFile, reviewRows } from './review';
import { slicesFor } from './slices';
import type { ImportRecord } from './tables';
import type { NamedFile } from './uploads';

type FileRequest = Approvals & { operationId?: string; choices: Choices };

export class Importer {
  /**
   * A workspace's files are read and stored one at a time. So they take effect in the order in which they
   * came, and only one is unpacked in memory.
   */
  private readonly queues = new Map<string, LimitFunction>();

  constructor(
    private readonly db: Db,
    private readonly log: FastifyBaseLogger,
  ) {}

  importRows(member: Member, { rows, ...request }: ImportRequest): Promise<ImportResult> {
    const { db } = this;
    const { workspaceId } = member;
    return this.importOnce(workspaceId, request.operationId, async (operationId) => {
      const review = await reviewRows(db, workspaceId, { rows, rules: request }, request);
      return acceptImport(
        db,
        member,
        { operationId, fileName: null },
        slicesFor(workspaceId, review, request),
      );
    });
  }

  importFile(member: Member, load: () => Promise<NamedFile>, request: FileRequest): Promise<ImportResult> {
    const { db } = this;
    const { workspaceId } = member;
    return this.importOnce(workspaceId, request.operationId, async (operationId) => {
      const file = await readFile(db, workspaceId, await load(), request.choices);
      if (file.obstacle)
        throw invalid('file', `This file needs an answer on the Import screen: ${file.obstacle}`);
      const review = await reviewFile(db, workspaceId, file, request);
      return acceptImport(
        db,
        member,
        { operationId, fileName: file.name || null },
        slicesFor(workspaceId, review, request, file),
        ownRowsOf(workspaceId, file, review),
      );
    });
  }

  preview({ workspaceId }: Member, load: () => Promise<NamedFile>, choices: Choices): Promise<Preview> {
    return this.inTurn(workspaceId, async () => previewFile(this.db, workspaceId, await load(), choices));
  }

  /** One that fails again is logged and left for the next time, so that it blocks neither start-up nor later files. */
  async finishInterrupted(workspaceId?: string): Promise<void> {
    for (const record of await findUnfinished(this.db, workspaceId)) {
      await finishImport(this.db, record).catch((err: unknown) =>
        this.log.error({ err, importId: record.id }, 'an import could not be finished'),
      );
    }
  }

  private importOnce(
    workspaceId: string,
    operationId: string = newId(),
    accept: (operationId: string) => Promise<ImportRecord>,
  ): Promise<ImportResult> {
    return this.inTurn(workspaceId, async () => {
      await this.finishInterrupted(workspaceId);
      const record = (await findImport(this.db, workspaceId, operationId)) ?? (await accept(operationId));
      await finishImport(this.db, record);
      return readResult(this.db, record);
    });
  }

  private inTurn<Result>(workspaceId: string, work: () => Promise<Result>): Promise<Result> {
    const queue = this.queues.get(workspaceId) ?? pLimit(1);
    this.queues.set(workspaceId, queue);
    return queue(work);
  }
}
