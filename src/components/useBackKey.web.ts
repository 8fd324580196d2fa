import { useEffect } from 'react';

export function useBackKey(onBack: () => void): void {
  useEffect(() => {
    const listener = ({ key }: KeyboardEvent) => key === 'Escape' && onBack();
    window.addEventListener('keyup', listener);
    return () => window.removeEventListener('keyup', listener);
  }, [onBack]);
}
