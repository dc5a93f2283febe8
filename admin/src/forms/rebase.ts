/** My form after another editor's save: what I changed stays as I typed it, and the rest becomes theirs. */
export function rebase<Values extends object>(mine: Values, opened: Values, theirs: Values): Values {
  const rebased = { ...theirs };
  for (const field in mine) {
    if (JSON.stringify(mine[field]) !== JSON.stringify(opened[field])) rebased[field] = mine[field];
  }
  return rebased;
}
