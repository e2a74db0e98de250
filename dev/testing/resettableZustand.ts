import type { StateCreator, StoreApi, UseBoundStore } from "zustand";

const actualZustand = jest.requireActual<typeof import("zustand")>("zustand");
const resetFunctions = new Set<() => void>();

function createResettableStore<State>(initializer: StateCreator<State>): UseBoundStore<StoreApi<State>> {
  const store = actualZustand.create(initializer);
  resetFunctions.add(() => store.setState(store.getInitialState(), true));
  return store;
}

/** zustand, with a `create` that registers each store for `resetStores`. */
export const zustand = {
  ...actualZustand,
  create: (initializer?: StateCreator<unknown>) =>
    initializer ? createResettableStore(initializer) : createResettableStore,
};

export function resetStores(): void {
  resetFunctions.forEach((reset) => reset());
}
