// Metro turns an imported picture or sound into the number of a bundled asset.
declare module '*.png' {
  const asset: number;
  export default asset;
}

declare module '*.wav' {
  const asset: number;
  export default asset;
}
