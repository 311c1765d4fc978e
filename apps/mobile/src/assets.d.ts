declare module '*.ttf' {
  /** An asset ID under Metro, a URL under Vite. Skia's `useFont` accepts both. */
  const source: string;
  export default source;
}
