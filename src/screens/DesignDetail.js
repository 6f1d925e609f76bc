import { describeStopReason } from '../board/describePattern';
import { getDesignState } from '../board/designState';
import { Button } from '../components/Button';
import { DesignDialog } from '../components/designs/DesignDialog';
import { DetailActions } from '../components/detail/DetailActions';
import { DetailBackdrop } from '../components/detail/DetailBackdrop';
import { MissingPattern } from '../components/detail/MissingPattern';
import { PatternOverview } from '../components/detail/PatternOverview';
import { IconButton } from '../components/IconButton';
import { Loading } from '../components/Loading';
import { Notice } from '../components/Notice';
import { Screen } from '../components/Screen';
import { useDesignDetail } from '../hooks/useDesignDetail';
import { useDesignMenu } from '../hooks/useDesignMenu';

/** Returns the title and text for a design without lines to show, or null. */
function explainMissingPattern(entry) {
  switch (getDesignState(entry)) {
    case 'draft':
      return { title: 'Not generated yet', text: 'This design is saved as a draft.' };
    case 'failed':
      return {
        title: 'Generation failed',
        text: 'The pattern wasn’t finished or couldn’t be read. Your photo and board settings are safe.',
      };
    case 'empty': {
      const [tone, otherColour] = entry.design.threadColour === 'black' ? ['light', 'white'] : ['dark', 'black'];
      return {
        title: describeStopReason(entry.pattern),
        text: `This crop is too ${tone} or plain for ${entry.design.threadColour} thread, so there are no lines to thread. Try a closer crop, thinner or ${otherColour} thread, or another photo.`,
      };
    }
    default:
      return null;
  }
}

export function DesignDetailScreen({ route }) {
  const { entry, shareNailList, shareErrorMessage } = useDesignDetail(route.params.designId);
  const { dialog, showDesignMenu, confirmDelete, closeDialog } = useDesignMenu();

  if (!entry) return <Screen isFixed />;
  const { design, pattern } = entry;
  if (design.status === 'ready' && !pattern) {
    return (
      <Screen title={design.name} isFixed>
        <Loading label="Loading the pattern" />
      </Screen>
    );
  }

  const explanation = explainMissingPattern(entry);
  const extraMenuItems = explanation ? [] : [{ label: 'Share nail list', onPress: shareNailList }];
  return (
    <Screen
      title={design.name}
      action={
        <IconButton
          icon="ellipsis-horizontal"
          label="Design options"
          onPress={() => showDesignMenu(entry, extraMenuItems)}
        />
      }
      backdrop={<DetailBackdrop />}
      footer={<DetailActions entry={entry} />}
    >
      {shareErrorMessage && (
        <Notice tone="error" message={shareErrorMessage} action={{ label: 'Try again', onPress: shareNailList }} />
      )}
      {explanation ? (
        <MissingPattern design={design} {...explanation} />
      ) : (
        <PatternOverview design={design} pattern={pattern} />
      )}
      <Button label="Delete design" variant="textDanger" onPress={() => confirmDelete(entry)} />
      <DesignDialog dialog={dialog} onClose={closeDialog} />
    </Screen>
  );
}
