/** Returns a user's name and credential, such as `Dana Lee, MD`. */
export function formatClinician({ displayName, credential }) {
  return credential === 'other' ? displayName : `${displayName}, ${credential}`;
}
