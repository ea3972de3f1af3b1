/**
 * The customer that each merged one counts as, given whom each was merged into. Two phones can merge in a chain, or in
 * a ring. Of a ring the least id survives, which every phone agrees on.
 */
export function survivorsOf(mergedInto: ReadonlyMap<string, string>): Map<string, string> {
  const survivors = new Map<string, string>();
  for (const first of mergedInto.keys()) {
    const path = new Set<string>();
    let id = first;
    for (; mergedInto.has(id) && !survivors.has(id) && !path.has(id); id = mergedInto.get(id)!) path.add(id);
    const walked = [...path];
    const survivorId = path.has(id) ? walked.slice(walked.indexOf(id)).sort()[0]! : (survivors.get(id) ?? id);
    for (const each of walked) survivors.set(each, survivorId);
  }
  return new Map([...survivors].filter(([id, survivorId]) => id !== survivorId));
}
