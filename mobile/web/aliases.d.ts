declare module 'gainline:route-names' {
  const names: string[];
  export default names;
}
