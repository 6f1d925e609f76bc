import { screen } from '@testing-library/react-native';

/** Returns the props objects of the host elements in each layer. React makes new ones when it renders an element. */
function getPropsByLayer() {
  const layers = screen.getAllByTestId(/-layer/, { includeHiddenElements: true });
  const getHostProps = (layer) => layer.findAll((node) => typeof node.type === 'string').map((node) => node.props);
  return new Map(layers.map((layer) => [layer.props.testID, getHostProps(layer)]));
}

/** Resolves to the testIDs of the BoardPreview layers that `action` mounted or rendered again. */
export async function findRedrawnLayers(action) {
  const before = getPropsByLayer();
  await action();
  return [...getPropsByLayer()]
    .filter(([testId, hostProps]) => hostProps.some((props, index) => props !== before.get(testId)?.[index]))
    .map(([testId]) => testId);
}
