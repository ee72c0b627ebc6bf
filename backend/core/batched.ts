import DataLoader from 'dataloader';

/** Serves the calls made during one round trip together in the next. Answers keep their order. */
export function batched<In, Out>(serve: (inputs: readonly In[]) => Promise<Out[]>) {
  let underWay: Promise<unknown> | undefined;
  const loader = new DataLoader<In, Out>((inputs) => (underWay = serve(inputs)), {
    cache: false,
    maxBatchSize: 500,
    batchScheduleFn: (send) => void Promise.allSettled([underWay]).then(() => setImmediate(send)),
  });
  return (input: In) => loader.load(input);
}
