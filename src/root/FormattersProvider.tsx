import { useEffect, useMemo, useState, type PropsWithChildren, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { isDeepEqual } from 'remeda';

import { useRecordsSelector } from '../data/hooks';
import { useDevice } from '../device/DeviceContext';
import { createFormatters } from '../domain/format/formatters';
import { FormattersContext } from '../ui/FormattersContext';

export function FormattersProvider({ children }: PropsWithChildren): ReactNode {
  const { getLocale } = useDevice();
  const [locale, setLocale] = useState(getLocale);
  const currencyCode = useRecordsSelector(({ settings }) => settings.currencyCode);

  // The user can change the region or the clock format while the app is in the background.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', () => {
      const currentLocale = getLocale();
      if (!isDeepEqual(currentLocale, locale)) setLocale(currentLocale);
    });
    return () => subscription.remove();
  }, [getLocale, locale]);

  const formatters = useMemo(() => createFormatters(locale, currencyCode), [locale, currencyCode]);
  return <FormattersContext value={formatters}>{children}</FormattersContext>;
}
