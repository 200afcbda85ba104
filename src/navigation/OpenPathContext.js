import {createContext, useContext} from 'react';

/** A context, because the link parser imports every screen and so no screen can import it. */
export const OpenPathContext = createContext(null);

/** Returns `openPath(path)`, which opens the screen of a link path such as "tasks/<id>". */
export function useOpenPath() {
  return useContext(OpenPathContext);
}
