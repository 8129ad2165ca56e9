import {screen} from '@testing-library/react-native';

function collectStrings(node): string[] {
  if (typeof node === 'string') {
    return [node];
  }
  return node.type === 'Text'
    ? []
    : (node.children ?? []).flatMap(collectStrings);
}

/** Returns the rendered strings outside `Text`, which the test renderer accepts and a phone does not. */
export function getStringsOutsideText(): string[] {
  const tree = screen.isDetached ? null : screen.toJSON();
  return [tree ?? []].flat().flatMap(collectStrings);
}
