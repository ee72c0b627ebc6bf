/** Sizes that the phone's forms and the server both hold to. */
export const LIMITS = {
  changesPerBatch: 500,
  fixesPerBatch: 1000,
  jsonBytes: 1024 * 1024,
  /** Fields and list items in one JSON body, at any depth. */
  jsonValues: 25_000,
  signInBytes: 8 * 1024,
  photoBytes: 5 * 1024 * 1024,
  photosPerParent: { task: 10, ticket: 5, weigh: 3 },
  /** Characters in a name or reference, an address, and free text. */
  name: 200,
  address: 500,
  notes: 4000,
  email: 254,
  typedPassword: 1000,
  shortestPassword: 8,
  signaturePath: 60_000,
  chipCode: 128,
  chipsPerTask: 500,
  weightKg: 60_000,
  odometer: 9_999_999,
} as const;
