import { hasChanges } from '@database/localChanges';
import { hasProfileSyncOp, listSyncOps } from '@database/syncOpRepository';
import { getUser, saveServerUser } from '@database/userRepository';

import { sendSyncOps } from './sendSyncOps';

export async function uploadProfile({ database, api }) {
  await sendSyncOps(database, await listSyncOps(database, null), async () => {
    await api.profile.updateProfile(await getUser(database));
  });
}

/** A profile has no `updatedAt`, so a reply that may predate a local edit is discarded. */
export async function pullProfile({ database, api }) {
  const previousUser = await getUser(database);
  if (await hasProfileSyncOp(database)) {
    return;
  }
  const serverUser = await api.profile.getProfile();
  await database.transaction(async transaction => {
    const user = await getUser(transaction);
    if (!hasChanges(previousUser, user) && hasChanges(user, serverUser)) {
      await saveServerUser(transaction, serverUser);
    }
  });
}
