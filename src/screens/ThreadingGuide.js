import { GuideCompletion } from '../components/guide/GuideCompletion';
import { GuideInstruction } from '../components/guide/GuideInstruction';
import { GuideNotice } from '../components/guide/GuideNotice';
import { GuidePreview } from '../components/guide/GuidePreview';
import { GuideProgress } from '../components/guide/GuideProgress';
import { GuideSheet } from '../components/guide/GuideSheet';
import { GuideStatus } from '../components/guide/GuideStatus';
import { GuideToolbar } from '../components/guide/GuideToolbar';
import { StepSurface } from '../components/guide/StepSurface';
import { IconButton } from '../components/IconButton';
import { Screen } from '../components/Screen';
import { useThreadingGuide } from '../hooks/useThreadingGuide';
import { getInstruction } from '../threading/instructions';

export function ThreadingGuideScreen({ route }) {
  const guide = useThreadingGuide(route.params.designId);
  const { design, pattern, progress, isProgressUnsaved } = guide;

  if (progress.completed) {
    return (
      <GuideCompletion
        design={design}
        pattern={pattern}
        isProgressUnsaved={isProgressUnsaved}
        onMoveBack={guide.moveBack}
        onRestart={() => guide.moveToLine(0)}
      />
    );
  }

  const instruction = getInstruction(pattern.sequence, progress.currentLine);
  return (
    <Screen
      title={design.name}
      isDark
      isFixed
      action={<IconButton icon="options-outline" label="Guide options" onPress={() => guide.openSheet('options')} />}
      footer={
        <GuideToolbar
          canMoveBack={progress.currentLine > 0}
          isHandsFree={guide.isHandsFree}
          onMoveBack={guide.moveBack}
          onRepeat={guide.repeatAnnouncement}
          onToggleHandsFree={guide.toggleHandsFree}
        />
      }
    >
      <StepSurface onPress={guide.moveForward}>
        <GuideProgress progress={progress} lineCount={pattern.lineCount} />
        <GuideNotice isProgressUnsaved={isProgressUnsaved} voiceError={guide.voiceError} />
        <GuidePreview design={design} pattern={pattern} progress={progress} />
        <GuideInstruction instruction={instruction} onPress={guide.moveForward} />
        <GuideStatus
          instruction={instruction}
          announcement={guide.announcement}
          isHandsFree={guide.isHandsFree}
          onSearch={() => guide.openSheet('search')}
        />
      </StepSurface>
      {guide.sheetName && (
        <GuideSheet
          name={guide.sheetName}
          design={design}
          pattern={pattern}
          currentLine={progress.currentLine}
          onOpen={guide.openSheet}
          onMoveToLine={guide.moveToLine}
          onClose={guide.closeSheet}
        />
      )}
    </Screen>
  );
}
