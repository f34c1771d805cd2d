/** An in-memory action queue. `enqueueAction` does what the iOS delegate does while no JavaScript runs. */
export function createFakeActionQueue() {
  const actionsById = new Map();
  let enqueuedCount = 0;
  return {
    listActions: async () => [...actionsById.values()],
    removeAction: async (id) => void actionsById.delete(id),

    enqueueAction(action) {
      enqueuedCount += 1;
      const id = `action-${enqueuedCount}`;
      actionsById.set(id, { ...action, id });
    },
  };
}
