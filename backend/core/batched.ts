import DataLoader from 'dataloader';

/** Serves the calls of one turn of the event loop in one round trip. Answers keep their order. */
export function batched<In, Out>(serve: (inputs: readonly In[]) => Promise<Out[]>) {
  const loader = new DataLoader(serve, {
    cache: false,
    maxBatchSize: 500,
    batchScheduleFn: setImmediate,
  });
  return (input: In) => loader.load(input);
}
