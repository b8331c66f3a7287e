import { BOOLEAN, defineTable, JSON_TEXT, SCALAR } from './defineTable';
import { profileInputSchema } from './inputSchemas';
import { applyChanges } from './localChanges';
import { enqueueSyncOps, hasProfileSyncOp } from './syncOpRepository';

const users = defineTable('users', {
  id: SCALAR,
  email: SCALAR,
  displayName: SCALAR,
  credential: SCALAR,
  defaultSetting: SCALAR,
  spokenLanguages: JSON_TEXT,
  outputLanguage: SCALAR,
  autoDeleteAudio: BOOLEAN,
  createdAt: SCALAR,
});

/** Returns the one user that this database belongs to, or null. */
export function getUser(db) {
  return users.selectRow(db);
}

/** Stores the server's copy, unless a profile edit is waiting to be uploaded. */
export function saveServerUser(db, user) {
  return db.transaction(async transaction => {
    const storedUser = await getUser(transaction);
    if (storedUser && storedUser.id !== user.id) {
      throw new Error(
        `cannot save user ${user.id} in the database of user ${storedUser.id}`,
      );
    }
    if (!(await hasProfileSyncOp(transaction))) {
      await users.upsertRows(transaction, [user]);
    }
  });
}

export function enqueueProfileOp(db, userId) {
  return enqueueSyncOps(db, {
    entity: 'user',
    entityIds: [userId],
    encounterId: null,
    op: 'upsert',
  });
}

export function updateProfile(db, changes) {
  return db.transaction(async transaction => {
    const user = await getUser(transaction);
    const profile = profileInputSchema.parse(applyChanges(user, changes));
    await users.upsertRows(transaction, [{ ...user, ...profile }]);
    await enqueueProfileOp(transaction, user.id);
  });
}
