/** A run's samples in the order sent, and which of them the database still lacks. `seq` numbers them as they came. */
export function createSampleLog() {
  const inOrder = [];
  let unsaved = [];

  return {
    all: () => [...inOrder],

    add(sample) {
      // A slow request settles after quicker ones that were sent later.
      inOrder.splice(inOrder.findLastIndex(({ t }) => t <= sample.t) + 1, 0, sample);
      sample.seq = inOrder.length;
      unsaved.push(sample);
    },

    /** Hands the unsaved samples to `write`. They stay unsaved unless it succeeds. */
    async saveWith(write) {
      const batch = [...unsaved];
      await write(batch);
      const savedUpTo = batch.at(-1)?.seq ?? 0;
      unsaved = unsaved.filter(({ seq }) => seq > savedUpTo);
    },
  };
}
