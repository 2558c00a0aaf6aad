import { create } from 'zustand';

export const usePrompts = create(() => ({ question: null, toast: null }));

/** A passing message at the foot of the screen. */
export const toast = (message, tone = 'good') => usePrompts.setState({ toast: { message, tone } });

/** Resolves true for `yes`, false for `no`, and null if it is closed unanswered. `danger` draws the agreeing button in red. */
export const ask = ({ title, message, yes, no = 'Cancel', danger }) =>
  new Promise((resolve) => {
    const answer = (agreed) => {
      usePrompts.setState({ question: null });
      resolve(agreed);
    };
    usePrompts.setState({ question: { title, message, yes, no, danger, answer } });
  });
