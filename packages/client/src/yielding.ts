const MS_BETWEEN_FRAMES = 8;

/** Maps in slices of time, so that the screen is drawn and taps are answered while hundreds of rows are worked on. */
export async function mapYielding<From, To>(
  all: readonly From[],
  make: (from: From) => To | Promise<To>,
  onSlice?: (done: number) => void,
): Promise<To[]> {
  const made: To[] = [];
  let sliceBegan = performance.now();
  for (const from of all) {
    made.push(await make(from));
    if (performance.now() - sliceBegan < MS_BETWEEN_FRAMES) continue;
    onSlice?.(made.length / all.length);
    await new Promise((resume) => setTimeout(resume));
    sliceBegan = performance.now();
  }
  return made;
}
