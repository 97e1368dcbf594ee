/** The address of the development sync server, defined by the bundler. */
declare const PREVIEW_SERVER_URL: string;

declare module '*.ttf' {
  const url: string;
  export default url;
}

declare module '*.wasm' {
  const url: string;
  export default url;
}
