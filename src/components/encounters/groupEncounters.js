/** Returns the list items for `encounters`, which are newest first, with a heading before `today` and `earlier`. */
export function groupEncounters(encounters, startOfTodayMs) {
  const getGroup = ({ startedAt }) =>
    startedAt >= startOfTodayMs ? 'today' : 'earlier';

  return encounters.flatMap((encounter, index) => {
    const group = getGroup(encounter);
    const item = { type: 'encounter', key: encounter.id, group, encounter };
    const isFirstInGroup =
      index === 0 || getGroup(encounters[index - 1]) !== group;

    return isFirstInGroup
      ? [{ type: 'heading', key: `heading:${group}`, group }, item]
      : [item];
  });
}
