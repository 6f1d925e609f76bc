import { boardColors } from '../../styles/theme';
import { Notice } from '../Notice';
import { SegmentedControl } from '../SegmentedControl';

const OPTIONS = [
  { value: 'black', label: 'Black thread', swatchColor: boardColors.black.thread },
  { value: 'white', label: 'White thread', swatchColor: boardColors.white.thread },
];

const WARNINGS = {
  black: 'This photo is bright. Black thread on a white board will suit it better.',
  white: 'This photo is dark. White thread on a black board will suit it better.',
};

export function ThreadColourChoice({ threadColour, suggestedColour, onChange }) {
  return (
    <>
      <SegmentedControl label="Thread colour" options={OPTIONS} value={threadColour} onChange={onChange} />
      {suggestedColour && (
        <Notice
          tone="warning"
          message={WARNINGS[suggestedColour]}
          action={{ label: `Use ${suggestedColour}`, onPress: () => onChange(suggestedColour) }}
        />
      )}
    </>
  );
}
