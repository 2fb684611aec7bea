const zustand = jest.requireActual('zustand');
const stores = [];

function tracked(initialise) {
  const store = zustand.create(initialise);
  stores.push(store);
  return store;
}

/** zustand as it is, but remembering its stores, whose state is all that the app keeps in memory. */
export const trackedZustand = {
  ...zustand,
  create: (initialise) => (initialise ? tracked(initialise) : tracked),
};

export function resetStores() {
  for (const store of stores) {
    // Forgetting must not be saved, and what was saved is read again, as at a start.
    const storage = store.persist?.getOptions().storage;
    store.persist?.setOptions({ storage: { ...storage, setItem() {} } });
    store.setState(store.getInitialState(), true);
    store.persist?.setOptions({ storage });
    store.persist?.rehydrate();
  }
}
