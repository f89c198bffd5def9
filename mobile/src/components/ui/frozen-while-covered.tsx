// On phones the stack does this for the whole screen.
export { Fragment as FrozenWhileCovered } from 'react';
