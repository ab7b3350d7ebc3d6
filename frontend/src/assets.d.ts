// Metro gives an asset's number on a phone and its address on the web.
declare module '*.woff2' {
  const asset: number | string;
  export default asset;
}

declare module '*.ttf' {
  const asset: number | string;
  export default asset;
}

declare module '*.wav' {
  const asset: number | string;
  export default asset;
}

declare module '*.png' {
  const asset: number;
  export default asset;
}
