import {addNoOpMethods} from './fakeNativeModules';

type Props = Record<string, unknown>;

export type NativeView = {
  tag: number;
  name: string;
  props: Props;
  fiber: object;
  children: NativeView[];
};

type EventHandler = (fiber: object, eventName: string, payload: object) => void;

export type FakeUiManager = {
  /** The value of the global `nativeFabricUIManager`. */
  binding: object;
  listViews: () => NativeView[];
  dispatchEvent: (view: NativeView, eventName: string, payload?: object) => void;
};

const SAFE_AREA = {
  frame: {x: 0, y: 0, width: 390, height: 844},
  insets: {top: 47, right: 0, bottom: 34, left: 0},
};

const flattenViews = (views: NativeView[]): NativeView[] =>
  views.flatMap(view => [view, ...flattenViews(view.children)]);

const cloneView = (view: NativeView, changedProps: Props, children: NativeView[]): NativeView => ({
  ...view,
  props: {...view.props, ...changedProps},
  children,
});

/** Keeps the view tree that React commits, and computes no layout. */
export const createFakeUiManager = (onCommit: () => void): FakeUiManager => {
  let rootViews: NativeView[] = [];
  let handleEvent: EventHandler;

  const dispatchEvent: FakeUiManager['dispatchEvent'] = (view, eventName, payload) =>
    handleEvent(view.fiber, eventName, {target: view.tag, ...payload});

  const binding = addNoOpMethods({
    createNode: (
      tag: number,
      name: string,
      _rootTag: number,
      props: Props | null,
      fiber: object,
    ) => {
      const view = {tag, name, props: props ?? {}, fiber, children: []};
      if (name === 'RNCSafeAreaProvider') {
        setImmediate(() => dispatchEvent(view, 'topInsetsChange', SAFE_AREA));
      }
      return view;
    },
    cloneNodeWithNewProps: (view: NativeView, props: Props) =>
      cloneView(view, props, view.children),
    cloneNodeWithNewChildren: (view: NativeView) => cloneView(view, {}, []),
    cloneNodeWithNewChildrenAndProps: (view: NativeView, props: Props) =>
      cloneView(view, props, []),
    appendChild: (parent: NativeView, child: NativeView) => parent.children.push(child),
    createChildSet: () => [],
    appendChildToSet: (views: NativeView[], child: NativeView) => views.push(child),
    completeRoot: (_rootTag: number, views: NativeView[]) => {
      rootViews = views;
      onCommit();
    },
    registerEventHandler: (handler: EventHandler) => {
      handleEvent = handler;
    },
  });
  return {binding, listViews: () => flattenViews(rootViews), dispatchEvent};
};
