import { Button } from '../Button';
import { Sheet } from '../Sheet';
import { VoiceSettings } from '../VoiceSettings';
import { LineSearch } from './LineSearch';
import { ThreadingHelp } from './ThreadingHelp';

const TITLES = { options: 'Guide options', help: 'How to thread', search: 'Lost your place?' };

/** One Sheet for all three contents, since iOS cannot present a modal while another is closing. */
export function GuideSheet({ name, design, pattern, currentLine, onOpen, onMoveToLine, onClose }) {
  return (
    <Sheet
      title={TITLES[name]}
      footer={name === 'help' && <Button label="Got it" onPress={onClose} />}
      onClose={onClose}
    >
      {name === 'options' && (
        <>
          <VoiceSettings />
          <Button label={TITLES.search} icon="search" variant="secondary" onPress={() => onOpen('search')} />
          <Button label={TITLES.help} icon="help-circle-outline" variant="secondary" onPress={() => onOpen('help')} />
        </>
      )}
      {name === 'help' && <ThreadingHelp />}
      {name === 'search' && (
        <LineSearch design={design} pattern={pattern} currentLine={currentLine} onMoveToLine={onMoveToLine} />
      )}
    </Sheet>
  );
}
