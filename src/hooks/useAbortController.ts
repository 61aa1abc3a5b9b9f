import { useEffect, useState } from 'react';

/** Returns a controller that aborts when the component unmounts. */
export function useAbortController(): AbortController {
  const [controller] = useState(() => new AbortController());
  useEffect(() => () => controller.abort(), [controller]);
  return controller;
}
