/** A phone's bundle is compiled ahead, so there is little to gain. See the web twin. */
export function Rehearsal(): null {
  return null;
}
