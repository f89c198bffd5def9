// A profile in Home's own stack, so that Back from it returns to Home.
export { default } from '../../players/[id]';
