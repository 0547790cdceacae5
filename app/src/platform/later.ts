import { createElement, type ComponentType } from 'react';
import * as parts from '../laterParts';

type LaterParts = typeof parts;

/** A component whose code is not run until it is first drawn, thanks to Metro's inline requires. */
export function later<Name extends keyof LaterParts>(name: Name) {
  const Later = (props: object) => createElement(parts[name] as ComponentType, props);
  return Later as LaterParts[Name];
}
