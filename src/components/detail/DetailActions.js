import { useNavigation } from '@react-navigation/native';

import { describeCurrentLine, getDesignState } from '../../board/designState';
import { Button } from '../Button';
import { Notice } from '../Notice';

/** The footer of Design detail: the next thing to do in each state. */
export function DetailActions({ entry }) {
  const navigation = useNavigation();
  const state = getDesignState(entry);
  const params = { designId: entry.design.id };
  const editSettings = () => navigation.navigate('BoardSettings', params);
  const openGuide = () => navigation.navigate('ThreadingGuide', params);

  switch (state) {
    case 'draft':
    case 'failed':
      return (
        <>
          <Button
            label={state === 'draft' ? 'Generate' : 'Retry'}
            onPress={() => navigation.replace('Generating', params)}
          />
          <Button label="Edit settings" variant="secondary" onPress={editSettings} />
        </>
      );
    case 'empty':
      return <Button label="Edit settings" icon="create-outline" onPress={editSettings} />;
    case 'ready':
      return <Button label="Start threading" icon="play" onPress={openGuide} />;
    case 'finished':
      return <Button label="Finished · see your board" icon="checkmark-circle" variant="accent" onPress={openGuide} />;
    default:
      return (
        <>
          {entry.isProgressUnsaved && (
            <Notice tone="warning" message="Your latest line isn’t saved yet. Threadlight keeps trying." />
          )}
          <Button label={`Resume · ${describeCurrentLine(entry)}`} icon="play" onPress={openGuide} />
        </>
      );
  }
}
