import { routes } from '@vtc/core/contract/routes';
import Calendar from 'lucide-react-native/icons/calendar';
import type { ReactNode } from 'react';
import { useServerAction } from '../../data/use-server-action';
import { useServerQuery } from '../../data/use-server-query';
import { Button } from '../../ui/button';
import { ConnectionRequired } from '../../ui/connection-required';
import { EmptyState } from '../../ui/empty-state';
import { Loaded } from '../../ui/loaded';
import { ProblemNotice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { OpenFeed } from './open-feed';

function CreateLink(): ReactNode {
  const open = useServerAction(routes.openCalendarFeed, () => ({}));
  return (
    <>
      <ConnectionRequired purpose="créer le lien" />
      <ProblemNotice problem={open.problem} />
      <Button label="Créer mon lien privé" isPending={open.isPending} onPress={open.run} />
    </>
  );
}

export function CalendarFeedScreen(): ReactNode {
  const feed = useServerQuery(routes.getCalendarFeed, {}, { keep: true });
  return (
    <Screen title="Agenda" footer={feed.data?.url === null && <CreateLink />}>
      <Loaded query={feed}>
        {({ url }) =>
          url ? (
            <OpenFeed url={url} />
          ) : (
            <EmptyState
              icon={Calendar}
              title="Vos courses dans votre agenda"
              hint="Un lien privé les affiche dans Apple Calendrier, Google Agenda ou Outlook. Vous pouvez le désactiver à tout moment."
            />
          )
        }
      </Loaded>
    </Screen>
  );
}
