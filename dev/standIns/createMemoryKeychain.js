export function createMemoryKeychain(secrets = new Map()) {
  return {
    getSecret: async name => secrets.get(name) ?? null,
    async setSecret(name, value) {
      secrets.set(name, value);
    },
    async removeSecret(name) {
      secrets.delete(name);
    },
  };
}
