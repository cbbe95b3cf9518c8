// RTK Query's cache and the toasts start timers that outlive a test. Left running, they would fire
// into a torn-down environment and keep Jest from exiting.
const startTimeout = globalThis.setTimeout;
const timeoutIds = new Set<ReturnType<typeof setTimeout>>();

globalThis.setTimeout = new Proxy(startTimeout, {
  apply(target, thisArgument, args) {
    const timeoutId = Reflect.apply(target, thisArgument, args) as ReturnType<typeof setTimeout>;
    timeoutIds.add(timeoutId);
    return timeoutId;
  },
});

afterAll(() => timeoutIds.forEach((timeoutId) => clearTimeout(timeoutId)));
