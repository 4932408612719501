declare module "*.webp" {
  const asset: number;
  export default asset;
}
