/** Applies the missing `migrations`. Rejects, changing nothing, when a newer app wrote the database. */
export async function migrateDatabase(database, migrations) {
  const [{ user_version: schemaVersion }] = await database.query(
    'PRAGMA user_version',
  );
  if (schemaVersion > migrations.length) {
    const message = `schema version ${schemaVersion} exceeds supported version ${migrations.length}`;
    throw Object.assign(new Error(message), { code: 'database_too_new' });
  }
  if (schemaVersion < migrations.length) {
    await database.transaction(async transaction => {
      for (const statement of migrations.slice(schemaVersion).flat()) {
        await transaction.query(statement);
      }
      await transaction.query(`PRAGMA user_version = ${migrations.length}`);
    });
  }
}
