import { createElement, useEffect, useState, type ComponentType } from 'react';
import type * as laterParts from '../laterParts';

type LaterParts = typeof laterParts;

let parts: LaterParts | undefined;
let loading: Promise<LaterParts> | undefined;

// Skia reads CanvasKit as its modules load, so the parts are imported only afterwards.
async function loadParts() {
  await import('./canvasKit.web').then(({ loadCanvasKit }) => loadCanvasKit());
  return (parts = await import('../laterParts'));
}

/** A browser runs all the code that it loads, so the first of these to be drawn fetches them all. */
export function later<Name extends keyof LaterParts>(name: Name) {
  const Later = (props: object) => {
    const [loaded, setLoaded] = useState(parts);
    useEffect(() => void (loading ??= loadParts()).then(setLoaded), []);
    return loaded ? createElement(loaded[name] as ComponentType, props) : null;
  };
  return Later as LaterParts[Name];
}
