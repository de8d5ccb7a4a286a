import {
  createNavigationContainerRef,
  type ParamListBase,
  StackActions,
} from '@react-navigation/native';
import type { ComponentProps } from 'react';
import type { screens, tabScreens } from '../features/screens';

type Screens = typeof screens;
type Tabs = typeof tabScreens;

/** A screen's parameters are its component's props. They may be left out if it requires none. */
type Params<Props> = object extends Props ? [props?: Props] : [props: Props];

export const navigation = createNavigationContainerRef<ParamListBase>();

export const TABS = 'Tabs';

export function navigate<Name extends keyof Screens>(
  name: Name,
  ...[props]: Params<ComponentProps<Screens[Name]>>
): void {
  const current = navigation.getCurrentRoute();
  const isDoubleTap =
    current?.name === name && JSON.stringify(current.params) === JSON.stringify(props);
  if (!isDoubleTap) navigation.dispatch(StackActions.push(name, props as object));
}

/** Opens a screen in place of this one, so that going back skips a form that is finished. */
export function replaceScreen<Name extends keyof Screens>(
  name: Name,
  ...[props]: Params<ComponentProps<Screens[Name]>>
): void {
  const action = navigation.getRootState()?.index ? 'replace' : 'push';
  navigation.dispatch(StackActions[action](name, props as object));
}

export function openTab<Name extends keyof Tabs>(
  name: Name,
  ...[props]: Params<ComponentProps<Tabs[Name]>>
): void {
  navigation.navigate(TABS, { screen: name, params: props }, { pop: true });
}

export function goBack(): void {
  if (navigation.canGoBack()) navigation.goBack();
}
