declare module '*.pmtiles' {
  const moduleId: number;
  export default moduleId;
}
