interface Waiter<In, Out> {
  input: In;
  resolve(output: Out): void;
  reject(error: unknown): void;
}

/**
 * Serves many callers with one database round trip: calls that arrive while one group is under way
 * form the next. Nobody waits on a timer, and nobody is given an answer older than their call.
 */
export function grouped<In, Out>(serve: (inputs: In[]) => Promise<Out[]>, largestGroup = 500) {
  const waiting: Waiter<In, Out>[] = [];
  let busy = false;

  async function serveAll() {
    while (waiting.length > 0) {
      const group = waiting.splice(0, largestGroup);
      try {
        const outputs = await serve(group.map(({ input }) => input));
        group.forEach(({ resolve }, index) => resolve(outputs[index] as Out));
      } catch (error) {
        group.forEach(({ reject }) => reject(error));
      }
    }
    busy = false;
  }

  return (input: In) =>
    new Promise<Out>((resolve, reject) => {
      waiting.push({ input, resolve, reject });
      if (busy) return;
      busy = true;
      setImmediate(serveAll);
    });
}
