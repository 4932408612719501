/** A mesh is laid row by row. This lets a field work out once what all of a row shares. */
export const byRow = <T>(rowAt: (v: number) => (u: number) => T): ((u: number, v: number) => T) => {
  let last: { v: number; row: (u: number) => T } | null = null;
  return (u, v) => {
    if (last?.v !== v) last = { v, row: rowAt(v) };
    return last.row(u);
  };
};
