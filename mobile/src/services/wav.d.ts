declare module '*.wav' {
  const moduleId: number;
  export default moduleId;
}
