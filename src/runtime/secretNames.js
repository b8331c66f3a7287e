export const DATABASE_KEY_SECRET = 'databaseKey';
export const TOKEN_SECRET = 'sessionToken';
