import { useMemo } from 'react';
import { Platform } from 'react-native';

import { useDevice } from '../device/DeviceContext';
import {
  buildCallUrl,
  buildEmailUrl,
  buildMapsUrl,
  buildTextMessageUrl,
} from '../domain/externalUrls';

import { useShowToast } from './toast/ToastProvider';

interface ExternalApps {
  openDialer: (phone: string) => Promise<void>;
  openMessaging: (phone: string, body?: string) => Promise<void>;
  openMail: (email: string) => Promise<void>;
  openMaps: (address: string) => Promise<void>;
}

/** Each function shows a toast if no installed app handles the request. None rejects. */
export function useExternalApps(): ExternalApps {
  const { openUrl } = useDevice();
  const showToast = useShowToast();

  return useMemo(() => {
    const platform = Platform.OS === 'ios' ? 'ios' : 'android';

    async function openOrReportError(url: string): Promise<void> {
      if (await openUrl(url)) return;
      showToast({ message: 'No app available for this action', kind: 'error' });
    }

    return {
      openDialer: (phone) => openOrReportError(buildCallUrl(phone)),
      openMessaging: (phone, body = '') =>
        openOrReportError(buildTextMessageUrl(phone, body, platform)),
      openMail: (email) => openOrReportError(buildEmailUrl(email)),
      openMaps: (address) => openOrReportError(buildMapsUrl(address, platform)),
    };
  }, [openUrl, showToast]);
}
