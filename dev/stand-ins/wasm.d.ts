declare module '*.wasm' {
  /** Metro resolves an asset import to its URL in a web bundle. */
  const url: string;
  export default url;
}
