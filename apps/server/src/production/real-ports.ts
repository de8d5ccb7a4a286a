import { systemClock as clock } from '@vtc/core/calendar/clock';
import type { Logger } from 'pino';
import { appStore } from '../adapters/app-store/app-store';
import { officialCompanyLookup } from '../adapters/company-register/official-company-lookup';
import { diskFileStore } from '../adapters/files/disk-file-store';
import { withBundledFallback } from '../adapters/geocoder/bundled-geocoder';
import { geoplateformeGeocoder } from '../adapters/geocoder/geoplateforme-geocoder';
import { googlePlay } from '../adapters/google-play/google-play';
import { smtpMailer } from '../adapters/mail/smtp-mailer';
import { afnorPlatform } from '../adapters/platform/afnor-platform';
import { apnsChannel } from '../adapters/push/apns';
import { fcmChannel } from '../adapters/push/fcm';
import { viesVatCheck } from '../adapters/vat-check/vies-vat-check';
import type { Ports } from '../context';
import type { Settings } from './settings';

function stores({ server, appStore: apple, googlePlay: google }: Settings): Ports['stores'] {
  return {
    ...(apple && {
      apple: appStore({
        bundleId: server.APP_ID,
        key: {
          issuerId: apple.APP_STORE_ISSUER_ID,
          keyId: apple.APP_STORE_KEY_ID,
          privateKey: apple.APP_STORE_KEY_FILE,
        },
        notificationSecret: apple.APP_STORE_NOTIFICATION_SECRET,
        clock,
      }),
    }),
    ...(google && {
      google: googlePlay({
        packageName: server.APP_ID,
        account: google.GOOGLE_PLAY_ACCOUNT_FILE,
        notificationSecret: google.GOOGLE_PLAY_NOTIFICATION_SECRET,
        clock,
      }),
    }),
  };
}

function pushChannels({ server, apns, fcm }: Settings): Ports['pushChannels'] {
  return {
    ios:
      apns &&
      apnsChannel({
        teamId: apns.APNS_TEAM_ID,
        keyId: apns.APNS_KEY_ID,
        privateKey: apns.APNS_KEY_FILE,
        url: apns.APNS_URL,
        bundleId: server.APP_ID,
        clock,
      }),
    android:
      fcm &&
      fcmChannel({
        projectId: fcm.FCM_ACCOUNT_FILE.projectId,
        account: fcm.FCM_ACCOUNT_FILE,
        clock,
      }),
  };
}

function approvedPlatform({ platform }: Settings): Ports['platform'] {
  return (
    platform &&
    afnorPlatform({
      name: platform.PLATFORM_NAME,
      registration: platform.PLATFORM_REGISTRATION,
      flowUrl: platform.PLATFORM_FLOW_URL,
      directoryUrl: platform.PLATFORM_DIRECTORY_URL,
      tokenUrl: platform.PLATFORM_TOKEN_URL,
      clientId: platform.PLATFORM_CLIENT_ID,
      clientSecret: platform.PLATFORM_CLIENT_SECRET,
    })
  );
}

export function realPorts(settings: Settings, log: Logger): Omit<Ports, 'renderer'> {
  const { server, smtpLogin } = settings;
  const warn = (message: string): void => log.warn(message);
  return {
    clock,
    mailer: smtpMailer({
      host: server.SMTP_HOST,
      port: server.SMTP_PORT,
      security: server.SMTP_SECURITY,
      login: smtpLogin
        ? { user: smtpLogin.SMTP_USER, password: smtpLogin.SMTP_PASSWORD }
        : undefined,
      from: server.MAIL_FROM,
      log,
    }),
    files: diskFileStore(server.STORAGE_DIR),
    companyLookup: officialCompanyLookup({ baseUrl: server.COMPANY_SEARCH_URL }),
    vatCheck: viesVatCheck({ baseUrl: server.VIES_URL, warn }),
    geocoder: withBundledFallback(geoplateformeGeocoder({ baseUrl: server.GEOPLATEFORME_URL })),
    stores: stores(settings),
    pushChannels: pushChannels(settings),
    platform: approvedPlatform(settings),
  };
}
