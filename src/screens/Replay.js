import { BoardPreview } from '../components/board/BoardPreview';
import { ReplayControls } from '../components/board/ReplayControls';
import { FittedSquare } from '../components/FittedSquare';
import { Screen } from '../components/Screen';
import { useDesign } from '../hooks/useDesign';
import { useReplay } from '../hooks/useReplay';
import { spacing } from '../styles/theme';

export function ReplayScreen({ route }) {
  const { design, pattern } = useDesign(route.params.designId);
  const replay = useReplay(pattern.lineCount);
  return (
    <Screen title="Replay build" footer={<ReplayControls replay={replay} lineCount={pattern.lineCount} />} isFixed>
      <FittedSquare style={{ margin: spacing.lg }}>
        {(size) => (
          <BoardPreview
            board={design}
            sequence={pattern.sequence}
            lineCount={replay.currentLine}
            highlightedLine={replay.hasEnded ? null : replay.currentLine}
            size={size}
          />
        )}
      </FittedSquare>
    </Screen>
  );
}
