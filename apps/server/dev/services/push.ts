import { pushTray } from '../../test/stand-ins/push-tray';
import type { DevEnvironment, DevService } from '../dev-service';

export function pushService({ announce }: DevEnvironment): DevService<'pushChannels'> {
  const tray = pushTray(({ title, body }) => announce(`Push: ${title}. ${body}`));

  return {
    ports: { pushChannels: { ios: tray, android: tray } },
    mountControls({ http }) {
      http.post<{ Body: { token: string } }>('/dev/push/collect', ({ body }) =>
        tray.collect(body.token),
      );
    },
  };
}
