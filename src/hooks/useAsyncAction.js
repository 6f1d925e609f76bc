import { useRef, useState } from 'react';

/** Runs one async task at a time: `runAction(task)` ignores a call while a task runs, and keeps its rejection as `error`. */
export function useAsyncAction() {
  const [state, setState] = useState({ isRunning: false, error: null });
  // State lags a render behind, so a double tap is stopped by a ref.
  const isRunningRef = useRef(false);

  async function runAction(task) {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setState({ isRunning: true, error: null });
    try {
      await task();
      setState({ isRunning: false, error: null });
    } catch (error) {
      setState({ isRunning: false, error });
    } finally {
      isRunningRef.current = false;
    }
  }

  return { ...state, runAction };
}
