/** Runs `query` now and after each commit, and resolves to its first truthy result. */
export function waitForQuery(database, query) {
  return new Promise((resolve, reject) => {
    const unsubscribe = database.subscribe(runQuery);
    function runQuery() {
      query().then(result => {
        if (result) {
          unsubscribe();
          resolve(result);
        }
      }, reject);
    }
    runQuery();
  });
}
