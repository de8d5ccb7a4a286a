import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { problemOf } from '../data/problem-of';
import { Delayed } from './delayed';
import { EmptyState } from './empty-state';
import { Notice } from './notice';
import { Screen } from './screen';
import { useColors } from './theme';
import { space } from './tokens';

/** Most reads end within a frame or two. */
const SPINNER_DELAY_MS = 300;

function Spinner(): ReactNode {
  const { accent } = useColors();
  return (
    <Delayed delayMs={SPINNER_DELAY_MS}>
      <ActivityIndicator aria-label="Chargement" color={accent} style={styles.spinner} />
    </Delayed>
  );
}

interface LoadedProps<Value> {
  query: { data: Value | null | undefined; error: unknown; refetch(): unknown };
  /** When the children are a whole screen: the title to show until they can be drawn. */
  screenTitle?: string;
  /** Replaces the default state for `query.data === null`. */
  notFound?: ReactNode;
  children(value: Value): ReactNode;
}

function Unloaded({
  query,
  notFound,
}: Pick<LoadedProps<unknown>, 'query' | 'notFound'>): ReactNode {
  if (query.data === null) {
    const hint = 'Cet élément a été supprimé, ou n’est pas encore arrivé sur ce téléphone.';
    return notFound ?? <EmptyState icon={SearchX} title="Introuvable" hint={hint} />;
  }
  if (!query.error) return <Spinner />;
  return (
    <Notice tone="danger" action={{ label: 'Réessayer', onPress: query.refetch }}>
      {problemOf(query.error).detail}
    </Notice>
  );
}

/** Draws a query's value, or else its loading, missing or failed state. */
export function Loaded<Value>({
  query,
  screenTitle,
  notFound,
  children,
}: LoadedProps<Value>): ReactNode {
  if (query.data != null) return children(query.data);
  const unloaded = <Unloaded query={query} notFound={notFound} />;
  return screenTitle ? <Screen title={screenTitle}>{unloaded}</Screen> : unloaded;
}

const styles = StyleSheet.create({ spinner: { padding: space.xl } });
