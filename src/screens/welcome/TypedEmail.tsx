import {createContext, useState, type ReactNode} from 'react';

type Draft = [text: string, setText: (text: string) => void];

export const TypedEmailContext = createContext<Draft>(['', () => {}]);

/** Holds the address above the sign-in screens, so that going back does not lose it. */
const TypedEmail = ({children}: {children: ReactNode}) => (
  <TypedEmailContext value={useState('')}>{children}</TypedEmailContext>
);

export default TypedEmail;
