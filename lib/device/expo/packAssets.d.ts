// Metro treats `.pack` files as assets, so importing one yields an id and parses nothing.
declare module '*.pack' {
  const assetId: number;
  export default assetId;
}
