declare module '*.wasm' {
  /** On the web, Metro exports the URL of an asset. */
  const url: string;
  export default url;
}
