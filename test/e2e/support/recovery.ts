import type { Phone } from './Phone';

/** Makes Live Setups throw on its next render. Returns a function that removes the fault. */
export async function injectSetupListError({ page }: Phone) {
  const validState = await page.evaluateHandle(() => {
    const { store } = window.preview!.runtime.setupCollection;
    const state = store.getState();
    store.setState({ documents: null as never });
    return state;
  });
  return () =>
    validState.evaluate(state => window.preview!.runtime.setupCollection.store.setState(state));
}
