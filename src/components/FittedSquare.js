import { FittedArea } from './FittedArea';

/** A FittedArea for `children(size)`, where `size` is the side of the largest square that fits. */
export function FittedSquare({ minSize, style, children }) {
  return (
    <FittedArea minHeight={minSize} style={style}>
      {({ width, height }) => children(Math.floor(Math.min(width, height)))}
    </FittedArea>
  );
}
