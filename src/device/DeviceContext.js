import {createContext, useContext} from 'react';

/** Holds the object that the entry point passes to `<App device>`; see createDevice.js. */
export const DeviceContext = createContext(null);

export function useDevice() {
  return useContext(DeviceContext);
}
