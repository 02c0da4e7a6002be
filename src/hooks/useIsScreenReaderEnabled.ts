import { useEffect, useState } from 'react';
import { useServices } from '../services/ServicesContext';

export function useIsScreenReaderEnabled(): boolean {
  const { screenReader } = useServices();
  const [isEnabled, setIsEnabled] = useState(false);
  useEffect(() => {
    screenReader.isEnabled().then(setIsEnabled);
    return screenReader.onChange(setIsEnabled);
  }, [screenReader]);
  return isEnabled;
}
