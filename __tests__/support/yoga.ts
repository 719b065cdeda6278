// Lays rendered views out with real Yoga, set up as React Native sets it up.
import {act} from '@testing-library/react-native';
import {StyleSheet} from 'react-native';

const {Yoga} = global;
const constant = (kind, name) =>
  Yoga[`${kind}_${name.replace('-', '_').toUpperCase()}`];
const capital = name => name[0].toUpperCase() + name.slice(1);

const SIZES =
  /^(flex|flexGrow|flexShrink|flexBasis|width|height|(min|max)(Width|Height))$/;
const EDGES =
  /^(margin|padding|border)(Top|Bottom|Left|Right|Horizontal|Vertical)?(Width)?$/;
const KINDS = {
  flexDirection: 'FLEX_DIRECTION',
  flexWrap: 'WRAP',
  alignItems: 'ALIGN',
  alignSelf: 'ALIGN',
  justifyContent: 'JUSTIFY',
};

function applyStyle(node, style) {
  for (const [name, value] of Object.entries(StyleSheet.flatten(style) ?? {})) {
    const [, box, edge = 'all'] = name.match(EDGES) ?? [];
    if (box) {
      node[`set${capital(box)}`](constant('EDGE', edge), value);
    } else if (SIZES.test(name)) {
      node[`set${capital(name)}`](value);
    } else if (name in KINDS) {
      node[`set${capital(name)}`](constant(KINDS[name], value));
    } else if (name === 'position') {
      node.setPositionType(constant('POSITION_TYPE', value));
    } else if (name === 'gap') {
      node.setGap(Yoga.GUTTER_ALL, value);
    }
  }
}

const hostsIn = view =>
  view.children.flatMap(child =>
    typeof child.type === 'string' ? [child] : hostsIn(child),
  );

/** Text never wraps, and its letters are 0.55 em wide. */
function measureText(node, view) {
  const {fontSize = 14, lineHeight = 1.35 * fontSize} =
    StyleSheet.flatten(view.props.style) ?? {};
  const lines = String(view.props.children).split('\n');
  const width = Math.max(...lines.map(line => line.length)) * 0.55 * fontSize;
  node.setMeasureFunc(() => ({width, height: lines.length * lineHeight}));
}

function build(view, config, phone, built, style = view.props.style) {
  const node = Yoga.Node.create(config);
  built.set(view, node);
  if (view.type === 'RCTScrollView') {
    node.setOverflow(Yoga.OVERFLOW_SCROLL);
    applyStyle(node, {flexGrow: 1, flexShrink: 1});
  }
  applyStyle(node, style);
  if (view.type === 'RNCSafeAreaView') {
    // It keeps its insets whether or not the keyboard covers them.
    applyStyle(node, {paddingTop: phone.top, paddingBottom: phone.bottom});
  }
  if (view.type === 'Text') {
    measureText(node, view);
  } else {
    hostsIn(view).forEach((child, index) =>
      node.insertChild(
        build(child, config, phone, built, view.props.contentContainerStyle),
        index,
      ),
    );
  }
  return node;
}

function placeOf(node) {
  const {left, top, width, height} = node.getComputedLayout();
  const parent = node.getParent()
    ? placeOf(node.getParent())
    : {left: 0, top: 0};
  return {
    left: parent.left + left,
    top: parent.top + top,
    width,
    height,
    bottom: parent.top + top + height,
  };
}

/** Lays out a view that fills a phone, telling each view its box until all is still. Gives each view's place. */
export async function layOut(root, phone) {
  const config = Yoga.Config.create();
  config.setErrata(Yoga.ERRATA_ALL);
  config.setPointScaleFactor(phone.density);
  let [places, last] = [new Map(), null];
  const summary = () => JSON.stringify([...places.values()]);
  while (summary() !== last) {
    last = summary();
    const built = new Map();
    const tree = build(root, config, phone, built);
    tree.calculateLayout(phone.width, phone.height);
    places = new Map([...built].map(([view, node]) => [view, placeOf(node)]));
    await act(async () =>
      built.forEach((node, view) => {
        const {left: x, top: y, width, height} = node.getComputedLayout();
        view.props.onLayout?.({
          persist() {},
          nativeEvent: {layout: {x, y, width, height}},
        });
      }),
    );
    tree.freeRecursive();
  }
  return view => places.get(view);
}
