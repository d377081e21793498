import type { Session } from './sessionStore';
import type { StagedWrite } from './stagedWrite';
import type { UserDatabase } from './userDatabase';
import { filterByType, type RecordType } from './userRecord';

/** A member or a collection precedes the records that refer to it. */
const UPLOAD_ORDER: RecordType[] = [
  'member',
  'allergen',
  'diet',
  'avoidTerm',
  'collection',
  'collectionItem',
  'labelResult',
  'historyEntry',
];

function stageEmptyDataset(
  { session, stageReset }: UserDatabase,
  changes: Partial<Session>,
): StagedWrite[] {
  const datasetNumber = session.getValue().datasetNumber + 1;
  return [
    session.stageUpdate({ ...changes, datasetNumber, hasStaleKeys: true }),
    stageReset(),
  ];
}

async function stageUpload({
  records,
  queue,
}: UserDatabase): Promise<StagedWrite[]> {
  const allRecords = await records.readAll(...UPLOAD_ORDER);
  return [
    queue.stageAppend(
      UPLOAD_ORDER.flatMap(type => filterByType(allRecords, type)),
    ),
    { cleanUp: () => records.removeCopies(allRecords) },
  ];
}

/** Queues data that has no owner for upload, keeps the account's own, and erases another's. */
export function assignDataset(
  database: UserDatabase,
  account: NonNullable<Session['account']>,
): Promise<void> {
  const { session, commitWrites } = database;
  const changes = { account, wasDeletedElsewhere: false };

  return database.runExclusive(async () => {
    const owner = session.getValue().account;
    if (owner === null) {
      const upload = await stageUpload(database);
      await commitWrites([...upload, session.stageUpdate(changes)]);
    } else if (owner.id === account.id) {
      await commitWrites([session.stageUpdate(changes)]);
    } else {
      // An address gets a new account id only after its account was deleted.
      const wasDeletedElsewhere = owner.email === account.email;
      await commitWrites(
        stageEmptyDataset(database, { account, wasDeletedElsewhere }),
      );
    }
  });
}

/** Erases the account's records, queue and revision. Does nothing without an account. */
export function eraseDataset(
  database: UserDatabase,
  { wasDeletedElsewhere }: Pick<Session, 'wasDeletedElsewhere'>,
): Promise<void> {
  return database.runExclusive(async () => {
    if (!database.session.hasAccount()) return;
    await database.commitWrites(
      stageEmptyDataset(database, { account: null, wasDeletedElsewhere }),
    );
  });
}
