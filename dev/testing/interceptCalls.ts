/** Calls `onStep` before and after every call of `target`. It can throw to fail the call. */
export function interceptCalls<Target extends object>(
  target: Target,
  onStep: (call: unknown[]) => void,
): Target {
  return new Proxy(target, {
    get(_, name) {
      const method = Reflect.get(target, name);
      if (typeof method !== 'function') return method;
      return async (...parameters: unknown[]) => {
        onStep([name, ...parameters]);
        const result = await method.apply(target, parameters);
        onStep([name, ...parameters]);
        return result;
      };
    },
  });
}
